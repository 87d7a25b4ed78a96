// Shell, owner: alerts. Props: none
const AlertListener = () => null;

export default AlertListener;
