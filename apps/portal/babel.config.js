module.exports = {
  presets: ['babel-preset-expo'],
  // Jest can't run a native import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
