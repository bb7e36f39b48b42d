module.exports = {
  presets: ['babel-preset-expo'],
  // Jest can't run `import()`, which Metro handles itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
