// Shell, owner: accounts. Props: { developmentId, plotId, isActive }. Fills the space under the tabs and scrolls itself. Loaded lazily.
const ContactTab = () => null;

export default ContactTab;
