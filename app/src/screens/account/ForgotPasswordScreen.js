// Shell, owner: accounts. Props: { navigation, route }. Loaded lazily.
const ForgotPasswordScreen = () => null;

export default ForgotPasswordScreen;
