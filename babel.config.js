module.exports = {
  // zustand's ES module build uses `import.meta`, which Metro's classic scripts cannot evaluate.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
