// Shell, owner: site. Props: { developmentId, isActive }. Fills the space under the tabs and scrolls itself.
const ToursTab = () => null;

export default ToursTab;
