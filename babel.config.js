module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Leaves unused Paper components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
