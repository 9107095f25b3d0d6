const fs = require("node:fs/promises");
const path = require("node:path");

const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ExpoWidgetsTarget";
const FILE_NAME = "PrivacyInfo.xcprivacy";

/**
 * The widget extension reads the app group's UserDefaults and links React Native, so Apple requires
 * a manifest in its own bundle. List this before expo-widgets: Xcode mods run in reverse order.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, async (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    await fs.cp(
      require.resolve("./widget.xcprivacy"),
      path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
    );

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (!target.buildPhases.some((phase) => phase.comment === "Resources")) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: FILE_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });
};
