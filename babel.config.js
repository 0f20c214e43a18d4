module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware uses `import.meta`, which a classic browser script cannot contain.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
  };
};
