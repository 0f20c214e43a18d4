const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const DEV_IMPORTS = {
  group: ["@/dev/*", "@/test/*"],
  message: "Production code must not import dev/ or test/.",
};
const NAVIGATION_IMPORTS = {
  group: ["@react-navigation/*"],
  message: "Import React Navigation through @/lib/navigation.",
};
const DATE_FNS_INDEX = {
  name: "date-fns",
  message: "Import date-fns/<function>: Metro bundles every function of the index.",
};
const TEST_FILES = ["**/*.test.{ts,tsx}"];

module.exports = defineConfig([
  globalIgnores(["**/.expo", "android", "build", "dist", "ios", "server", "lib/api/schema.d.ts"]),
  expoConfig,
  {
    rules: {
      // tsc checks imports, and these rules parse every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["index.ts", "{app,components,constants,hooks,lib}/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "lib/navigation/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [DATE_FNS_INDEX], patterns: [DEV_IMPORTS, NAVIGATION_IMPORTS] },
      ],
    },
  },
]);
