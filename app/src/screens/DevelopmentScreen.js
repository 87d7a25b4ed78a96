// Shell, owner: lead. Props: route
const DevelopmentScreen = () => null;

export default DevelopmentScreen;
