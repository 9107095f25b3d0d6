/** The packages that publish untranspiled code. */
const TRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@notifee",
  "@bugsnag",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "marked",
];

module.exports = {
  testTimeout: 60_000,
  globalSetup: "<rootDir>/../test/native/globalSetup.mjs",
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    // Gesture Handler binds `setImmediate` while it loads, and applies new callbacks through it.
    fakeTimers: { enableGlobally: true, doNotFake: ["setImmediate"] },
    setupFilesAfterEnv: ["<rootDir>/../test/native/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    testPathIgnorePatterns: [`\\.${platform === "ios" ? "android" : "ios"}\\.test\\.`],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  })),
};
