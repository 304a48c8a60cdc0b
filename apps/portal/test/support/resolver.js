const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

/** Metro takes a package's `react-native` entry. The sheet's compiled one has broken worklets. */
function packageFilter(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

// Jest takes one resolver, and both libraries need theirs.
module.exports = (request, options) =>
  reactNative(request, {
    ...options,
    packageFilter,
    defaultResolver: (name, inner) =>
      worklets(name, { ...inner, defaultResolver: options.defaultResolver }),
  });
