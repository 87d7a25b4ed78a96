import NetInfo from "@react-native-community/netinfo";

/** Tells `listener` whether the device has a network, now and on each change. */
const watchNetwork = (listener) => {
  // Our own requests judge reachability. Left on, NetInfo would probe Google on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `null` means unknown, which is worth a try.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};

export default watchNetwork;
