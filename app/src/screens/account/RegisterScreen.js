// Shell, owner: accounts. Props: { navigation, route }. Loaded lazily.
const RegisterScreen = () => null;

export default RegisterScreen;
