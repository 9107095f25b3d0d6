const path = require("node:path");

const { getBuildNumber, getLinkHost } = require("./config/buildSettings");
const privacyManifest = require("./config/privacyManifest");
const { version } = require("./package.json");

const APPLICATION_ID = "app.chalkline";
const NAVY = "#0A1834";

function buildIntentFilter(host) {
  return {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host, pathPrefix: "/app/" }],
  };
}

/** @type {(context: import("expo/config").ConfigContext) => import("expo/config").ExpoConfig} */
module.exports = function buildAppConfig({ projectRoot }) {
  // Expo resolves paths from `projectRoot`, which differs for a project that extends this config.
  const resolveAppPath = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;
  const buildNumber = getBuildNumber();
  const linkHost = getLinkHost();

  return {
    name: "Chalkline",
    slug: "chalkline",
    scheme: "chalkline",
    version,
    description: "Live scores, rankings and stats for every Division I baseball and softball team.",
    icon: resolveAppPath("assets/icon.png"),
    userInterfaceStyle: "automatic",
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      associatedDomains: linkHost && [`applinks:${linkHost}`],
      privacyManifests: privacyManifest,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: buildNumber,
      intentFilters: linkHost && [buildIntentFilter(linkHost)],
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
      resolveAppPath("config/withIosSourceMap"),
    ],
    experiments: { baseUrl: "/app" },
  };
};
