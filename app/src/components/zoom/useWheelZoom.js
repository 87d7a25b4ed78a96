/** A phone has no wheel. See the browser twin. */
const useWheelZoom = () => {};

export default useWheelZoom;
