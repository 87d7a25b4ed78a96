import Constants from "expo-constants";
import { reportError } from "./crashReports";

const mockRecordError = jest.fn();
const mockGetCrashlytics = jest.fn();
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: mockGetCrashlytics,
  recordError: mockRecordError,
}));

let warn;
beforeEach(() => {
  mockRecordError.mockReset();
  mockGetCrashlytics.mockReset();
  warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  Constants.expoConfig.extra.hasCrashlytics = true;
});
afterEach(() => warn.mockRestore());

test("a report keeps the cause and the frames, and nothing personal", () => {
  const error = new Error(
    `Could not store sian@example.com, +44 7700 900123 or ${"ab12".repeat(12)}`,
  );
  error.response = { data: { name: "Siân" } };

  reportError(error, "get /plots?since=abc");

  const [[, report, where]] = mockRecordError.mock.calls;
  expect([report.message, where]).toEqual(["Could not store … … or …", "get /plots…"]);
  expect(report.stack).toContain("crashReports.test.js");
  expect(report.stack).not.toMatch(/sian|900123/);
  expect(report.response).toBeUndefined();
});

test("a build without Firebase never touches it", () => {
  Constants.expoConfig.extra.hasCrashlytics = false;
  reportError(new Error("Failed"), "somewhere");
  expect(mockGetCrashlytics).not.toHaveBeenCalled();
});

test("Crashlytics failing changes nothing for the caller", async () => {
  const failure = new Error("No Firebase app");
  mockGetCrashlytics.mockImplementation(() => {
    throw failure;
  });
  reportError(new Error("Failed"), "somewhere");
  await new Promise(setImmediate);
  expect(warn).toHaveBeenCalledWith("Could not send a crash report", failure);
});
