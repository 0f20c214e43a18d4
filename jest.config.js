const TRANSFORMED_PACKAGE_PREFIXES = [
  "@expo",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "expo",
  "gifted-charts-core",
  "react-native",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(e2e|screenshots|telephony)/"],
    modulePathIgnorePatterns: ["<rootDir>/(build|dist|server)/"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    setupFiles: ["<rootDir>/test/jest/native-mocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first import of a route transforms hundreds of modules.
  testTimeout: 120_000,
};
