// Shell, owner: site. Props: { developmentId, plotId, isActive }. Fills the space under the tabs; stays mounted once visited.
const SiteViewTab = () => null;

export default SiteViewTab;
