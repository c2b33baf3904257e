const resolveWorklets = require("react-native-worklets/jest/resolver");

/** Takes a package's `react-native` entry over its `main`, as Metro does: worklets work only from the former. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest["react-native"] === "string" ? { ...manifest, main: manifest["react-native"] } : manifest,
  });
