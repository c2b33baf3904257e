const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [root];

// Modules load in the same order as on a phone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The app config is inlined into the bundle, but is no part of Metro's own cache key.
config.cacheVersion = JSON.stringify([require("./app.json"), require("../package.json").version]);

// Metro hands any file that it knows to whoever asks, so it must not know the practice login.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(practice|build)([\\/]|$)/].flat();

// Any site can include the bundle as a script, so this run's secrets travel apart from it, as JSON. Only the page's
// own origin can read that, and checking Host stops a site that points its own name at this machine.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (request.url !== "/preview.json") return metro(request, response, next);
  if (!/^(localhost|127\.0\.0\.1)(:\d+)?$/.test(request.headers.host)) return response.writeHead(403).end();
  response.writeHead(200, {
    "Content-Type": "application/json",
    "Cache-Control": "no-store",
    "Cross-Origin-Resource-Policy": "same-origin",
  });
  response.end(process.env.WHELK_PREVIEW);
};

module.exports = withNativeWind(config, {
  input: path.join(root, "src/global.css"),
  configPath: path.join(root, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
