function describeApi(category, reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

function describeData(type, { isLinked }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  };
}

/** The app's manifest. Keep its data types in agreement with `PrivacyScreen`. */
module.exports = {
  NSPrivacyTracking: false,
  // The reasons come from the libraries' own manifests. 1C8F.1 is for expo-widgets' app group.
  NSPrivacyAccessedAPITypes: [
    describeApi("UserDefaults", ["CA92.1", "1C8F.1"]),
    describeApi("FileTimestamp", ["C617.1", "3B52.1"]),
    describeApi("SystemBootTime", ["35F9.1"]),
    describeApi("DiskSpace", ["E174.1"]),
  ],
  NSPrivacyCollectedDataTypes: [
    describeData("EmailAddress", { isLinked: true }),
    describeData("UserID", { isLinked: true }),
    // A signed-in device's push token.
    describeData("DeviceID", { isLinked: true }),
    // The player that an athlete claims.
    describeData("Name", { isLinked: true }),
    // Feedback.
    describeData("CustomerSupport", { isLinked: true }),
    // Follows, settings and admins' articles.
    describeData("OtherUserContent", { isLinked: true }),
    // The pictures of admins' articles.
    describeData("PhotosorVideos", { isLinked: true }),
    describeData("CrashData", { isLinked: false }),
    // Reports of failed requests.
    describeData("OtherDiagnosticData", { isLinked: false }),
  ],
};
