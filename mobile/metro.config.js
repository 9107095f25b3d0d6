const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("./package.json");

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so screens that are not open add nothing to the start time.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A transformed module holds the app's version, so a new release must not reuse the cache.
config.cacheVersion = version;

module.exports = config;
