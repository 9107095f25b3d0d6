const path = require("node:path");

const { reactNative } = require("@bugsnag/source-maps");

const { version } = require("../package.json");
const { getBuildNumber } = require("./buildSettings");

const ANDROID_OUTPUT_DIRECTORY = "android/app/build/generated";

/** Bugsnag finds a report's map by its platform, version and build number. */
function getPlatformOptions(platform, iosAppPath) {
  const buildNumber = String(getBuildNumber());
  if (platform === "android") {
    return {
      appVersionCode: buildNumber,
      bundle: `${ANDROID_OUTPUT_DIRECTORY}/assets/react/release/index.android.bundle`,
      sourceMap: `${ANDROID_OUTPUT_DIRECTORY}/sourcemaps/react/release/index.android.bundle.map`,
    };
  }
  if (platform === "ios" && iosAppPath) {
    return {
      appBundleVersion: buildNumber,
      bundle: path.join(iosAppPath, "main.jsbundle"),
      sourceMap: "ios/main.jsbundle.map",
    };
  }
  throw new Error("Usage: npm run upload-source-maps -- android | ios <path of the built .app>");
}

async function uploadSourceMap(platform, iosAppPath) {
  for (const name of ["EXPO_PUBLIC_BUGSNAG_API_KEY", "BUILD_NUMBER"]) {
    if (!process.env[name]) throw new Error(`${name} must be set, to the value used in the build.`);
  }
  await reactNative.uploadOne({
    ...getPlatformOptions(platform, iosAppPath),
    platform,
    appVersion: version,
    apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    endpoint: process.env.BUGSNAG_UPLOAD_URL || undefined,
    projectRoot: path.resolve(__dirname, ".."),
  });
  console.log(`Uploaded the ${platform} source map of ${version} (${getBuildNumber()}).`);
}

uploadSourceMap(...process.argv.slice(2)).catch((error) => {
  console.error(`No source map was uploaded. ${error.message}`);
  process.exitCode = 1;
});
