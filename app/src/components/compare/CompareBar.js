// Shell, owner: site. Props: none. Laid out in the flow, just above the tab bar or a BottomBar; null when empty.
const CompareBar = () => null;

export default CompareBar;
