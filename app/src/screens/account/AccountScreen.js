// Shell, owner: accounts. Props: { navigation, route }. Loaded lazily.
const AccountScreen = () => null;

export default AccountScreen;
