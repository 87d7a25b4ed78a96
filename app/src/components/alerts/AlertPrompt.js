// Shell, owner: alerts. Props: { development?, plot? }. Brings no side gutters.
const AlertPrompt = () => null;

export default AlertPrompt;
