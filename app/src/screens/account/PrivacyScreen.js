// Shell, owner: accounts. Props: { navigation, route }. Loaded lazily.
const PrivacyScreen = () => null;

export default PrivacyScreen;
