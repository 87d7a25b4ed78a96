// Shell, owner: site. Props: { navigation }
const CompareScreen = () => null;

export default CompareScreen;
