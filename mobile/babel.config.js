/** Jest evaluates a module on first use, as Metro's inline requires do on a device. */
const LAZY_IMPORTS = {
  // Tests and their helpers register Jest's hooks while they load.
  exclude: [/\.test\.tsx?$/, "../test"],
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
};

module.exports = function configureBabel(api) {
  return {
    presets: ["babel-preset-expo"],
    // Leaves out the Paper components that the app does not import.
    plugins: api.env("development") ? [] : ["react-native-paper/babel"],
    overrides: api.env("test") ? [LAZY_IMPORTS] : [],
  };
};
