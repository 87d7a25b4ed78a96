// Shell, owner: accounts. Props: { navigation, route }. Loaded lazily.
const SignInScreen = () => null;

export default SignInScreen;
