// Shell, owner: lead. Props: route
const PlotScreen = () => null;

export default PlotScreen;
