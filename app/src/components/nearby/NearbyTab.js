// Shell, owner: files. Props: { developmentId, isActive }. Fills the space under the tabs and scrolls itself.
const NearbyTab = () => null;

export default NearbyTab;
