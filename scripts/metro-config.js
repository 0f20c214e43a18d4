const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const UNBUNDLED_DIRECTORIES = ["build", "dist", "screenshots", "server", "test-results"];

function createDirectoryPattern(directory) {
  const prefix = path.join(REPOSITORY_ROOT, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);
}

/** The Metro configuration for either project root: the repository or its dev/ directory. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [
    config.resolver.blockList,
    UNBUNDLED_DIRECTORIES.map(createDirectoryPattern),
  ].flat();
  // Babel inlines the server's address, so a cached module is valid for one address only.
  config.cacheVersion = [process.env.EXPO_PUBLIC_SERVER_URL, process.env.SERVER_PORT].join();

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
