// Shell, owner: site. Props: { route }
const TourScreen = () => null;

export default TourScreen;
