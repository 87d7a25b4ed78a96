// Shell, owner: alerts.
