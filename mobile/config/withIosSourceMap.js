const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

/** Makes a release build write ios/main.jsbundle.map. Gradle writes Android's map by default. */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { targetName: modConfig.modRequest.projectName, buildConfiguration: "Release" },
    );
    buildSettings.SOURCEMAP_FILE = '"$(SRCROOT)/main.jsbundle.map"';
    return modConfig;
  });
};
