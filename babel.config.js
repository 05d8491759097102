function isProjectFile(filename) {
  return Boolean(filename) && !filename.includes('node_modules');
}

module.exports = {
  presets: ['babel-preset-expo'],
  // No library uses class names, and NativeWind's JSX runtime would wrap each of their views.
  overrides: [
    {
      test: isProjectFile,
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    },
  ],
};
