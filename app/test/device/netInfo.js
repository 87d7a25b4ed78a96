import { latestLaunch } from "../createDevice";

const { device } = latestLaunch();

const NetInfo = {
  configure: () => {},
  addEventListener: (listener) => {
    const report = () => listener({ isConnected: device.isOnline });
    report();
    return device.networkChanges.subscribe(report);
  },
};

export default NetInfo;
