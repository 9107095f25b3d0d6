const APPLICATION_ID = "app.chalkline";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Chalkline",
  slug: "chalkline",
  scheme: "chalkline",
  version: "1.0.0",
  description: "Live scores, rankings and stats for every Division I baseball and softball team.",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  web: { output: "single" },
  plugins: [require.resolve("./config/withDeviceFeatures")],
  experiments: { baseUrl: "/app" },
};
