import { AccessibilityInfo } from "react-native";

/** Turns VoiceOver or TalkBack on or off, until the end of the test. */
export const setScreenReader = (isOn) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isOn);
  for (const [event, listener] of AccessibilityInfo.addEventListener.mock.calls) {
    if (event === "screenReaderChanged") listener(isOn);
  }
};

afterEach(() => {
  AccessibilityInfo.addEventListener.mockClear();
  setScreenReader(false);
});
