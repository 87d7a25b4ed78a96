// Shell, owner: site. Props: { route }
const FloorPlanScreen = () => null;

export default FloorPlanScreen;
