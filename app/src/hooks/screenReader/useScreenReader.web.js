/** A browser does not tell, and react-native-web always answers yes. */
const useScreenReader = () => false;

export default useScreenReader;
