const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: rootConfig } = getConfig(path.resolve(__dirname, ".."), { isPublicConfig: true });

// Native builds come from the repository root, so only the keys that the bundle reads are needed.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  web: {
    ...rootConfig.web,
    favicon: rootConfig.web.favicon && path.join("..", rootConfig.web.favicon),
  },
  extra: { serverPort: process.env.SERVER_PORT ?? "8000" },
};
