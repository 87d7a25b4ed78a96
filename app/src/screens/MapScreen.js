// Shell, owner: map. Props: { navigation }
const MapScreen = () => null;

export default MapScreen;
