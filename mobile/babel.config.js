module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Leaves the Paper components that the app does not import out of the bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
