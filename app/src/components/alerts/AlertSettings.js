// Shell, owner: alerts. Props: none
const AlertSettings = () => null;

export default AlertSettings;
