const path = require("node:path");

const APPLICATION_ID = "app.chalkline";
const NAVY = "#0A1834";

/** @type {(context: import("expo/config").ConfigContext) => import("expo/config").ExpoConfig} */
module.exports = function buildAppConfig({ projectRoot }) {
  // Expo resolves paths from `projectRoot`, which differs for a project that extends this config.
  const resolveAppPath = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;

  return {
    name: "Chalkline",
    slug: "chalkline",
    scheme: "chalkline",
    version: "1.0.1",
    description: "Live scores, rankings and stats for every Division I baseball and softball team.",
    icon: resolveAppPath("assets/icon.png"),
    userInterfaceStyle: "automatic",
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      // Expo's template requests these. The system's photo and file pickers need none of them.
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
      adaptiveIcon: {
        foregroundImage: resolveAppPath("assets/adaptive-icon.png"),
        backgroundColor: NAVY,
      },
    },
    web: { output: "single", favicon: resolveAppPath("assets/favicon.png"), themeColor: NAVY },
    plugins: [
      [
        "expo-splash-screen",
        { image: resolveAppPath("assets/splash.png"), imageWidth: 180, backgroundColor: NAVY },
      ],
      // Excludes the session from Android's backups, which lack the key that decrypts it.
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-image-picker",
        {
          photosPermission: "Chalkline uses a photo you choose as an article’s picture.",
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      resolveAppPath("config/withDeviceFeatures"),
    ],
    experiments: { baseUrl: "/app" },
  };
};
