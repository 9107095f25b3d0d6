const fs = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const widget = require("./widget.json");
const withWidgetPrivacyManifest = require("./withWidgetPrivacyManifest");

const NOTIFEE_SERVICE_NAME = "app.notifee.core.ForegroundService";

/** Notifee declares its service as `shortService`, which Android stops after 3 minutes. */
function withDataSyncService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== NOTIFEE_SERVICE_NAME,
    );
    const attributes = {
      "android:name": NOTIFEE_SERVICE_NAME,
      "android:foregroundServiceType": "dataSync",
      "tools:replace": "android:foregroundServiceType",
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
}

/** Android draws a notification's icon as a silhouette, which the launcher icon does not have. */
function withNotificationIcon(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/drawable/ic_notification.xml",
      );
      await fs.cp(require.resolve("./ic_notification.xml"), outputPath);
      return modConfig;
    },
  ]);
}

function buildIosWidgetOptions(bundleIdentifier) {
  return {
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    groupIdentifier: `group.${bundleIdentifier}`,
    enablePushNotifications: true,
    frequentUpdates: true,
    widgets: [
      {
        name: widget.name,
        displayName: widget.label,
        description: widget.description,
        ios: {
          supportedFamilies: ["systemSmall", "systemMedium", "systemLarge"],
          // iOS 16 has no system margins, so the layout pads itself on every version.
          contentMarginsDisabled: true,
        },
      },
    ],
  };
}

const ANDROID_WIDGET = {
  ...widget,
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  updatePeriodMillis: 30 * 60 * 1000,
};

/** Gradle's on-demand configuration, which Expo uses, skips Notifee's own declaration of this. */
const NOTIFEE_MAVEN_REPOSITORY = path.join(
  path.dirname(require.resolve("@notifee/react-native/package.json")),
  "android/libs",
);

const BUILD_PROPERTIES = {
  android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] },
  // An app built with Xcode 27 does not launch without the scene life cycle.
  ios: { enableSceneSupport: true },
};

/** Configures the native projects for the widget, pinned games and alerts. */
module.exports = function withDeviceFeatures(config) {
  const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;
  return withPlugins(config, [
    "expo-background-task",
    withWidgetPrivacyManifest,
    ["expo-widgets", buildIosWidgetOptions(config.ios.bundleIdentifier)],
    ["react-native-android-widget", { widgets: [ANDROID_WIDGET] }],
    ["expo-build-properties", BUILD_PROPERTIES],
    withNotificationIcon,
    withDataSyncService,
    [withPermissions, ["android.permission.FOREGROUND_SERVICE_DATA_SYNC"]],
    // Notifee requests this for scheduled notifications, which the app does not use.
    [withBlockedPermissions, ["android.permission.SCHEDULE_EXACT_ALARM"]],
  ]);
};
