import axios, { AxiosError } from "axios";
import { latestLaunch, never } from "../createDevice";

// Loading this gives the launch a real network, which the device can lose.

const launch = latestLaunch();
const { device } = launch;
const sendOverHttp = axios.getAdapter("http");

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  const cutOff = new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  if (!launch.isRunning) return never();
  if (!device.isOnline) throw cutOff;
  const answer = sendOverHttp(config);
  await Promise.allSettled([answer]);
  if (!launch.isRunning) return never();
  if (!device.isOnline) throw cutOff;
  return answer;
};

globalThis.fetch = async (...request) => {
  if (!device.isOnline) throw new TypeError("Network request failed");
  return globalThis.nodeFetch(...request);
};
