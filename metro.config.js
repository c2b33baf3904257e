const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// app.config.ts sets this flag. It is inlined into the bundle, but is no part of Metro's own cache key.
config.cacheVersion = `firebase-${process.env.EXPO_PUBLIC_FIREBASE}`;

// A module loads when it is first used, so start-up does not wait for the code of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });
