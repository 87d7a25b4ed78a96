// What App Store Connect checks on upload. src/constants/privacyNotice.js tells buyers the same.

const neverUsed = (what) => `New Homes does not use ${what}, and will not ask for it.`;

/** Apple wants a reason for each protected API that a library links, even if it is never called. */
const purposeStrings = {
  NSLocationWhenInUseUsageDescription:
    "Your position is used to show the developments near you. It never leaves this device.",
  NSPhotoLibraryUsageDescription:
    "Sales editors choose the pictures and videos that a development shows.",
  NSCameraUsageDescription: neverUsed("the camera"),
  NSMicrophoneUsageDescription: neverUsed("the microphone"),
  NSLocationAlwaysAndWhenInUseUsageDescription: neverUsed("your position in the background"),
  NSMotionUsageDescription: neverUsed("your motion or fitness activity"),
  NSFaceIDUsageDescription: neverUsed("Face ID"),
};

// Apple's codes for the reasons. Not every library that calls these declares them itself.
const API_REASONS = {
  UserDefaults: ["CA92.1"], // The app's own settings.
  FileTimestamp: ["C617.1", "3B52.1"], // Its own files, and one that an editor picks.
  SystemBootTime: ["35F9.1"], // Timers.
  DiskSpace: ["E174.1"], // Room to write a file.
};

const KEPT_BY_OUR_SERVER = [
  "EmailAddress",
  "UserID",
  "DeviceID", // The code by which a device collects its alerts.
  "ProductInteraction", // Favourites.
  "Name",
  "PhoneNumber",
  "OtherUserContent", // A viewing request's message.
  "PhotosorVideos", // Editors' uploads.
];

const collected = (type, isLinkedToUser) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

const privacyManifest = ({ hasCrashlytics }) => ({
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...KEPT_BY_OUR_SERVER.map((type) => collected(type, true)),
    ...(hasCrashlytics ? [collected("CrashData", false)] : []),
  ],
});

module.exports = { privacyManifest, purposeStrings };
