/** A phone gives an app no say in being closed. */
const useUnloadWarning = () => {};

export default useUnloadWarning;
