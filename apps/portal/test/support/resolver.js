const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both libraries need theirs.
module.exports = (request, options) =>
  reactNative(request, {
    ...options,
    defaultResolver: (name, inner) =>
      worklets(name, { ...inner, defaultResolver: options.defaultResolver }),
  });
