const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the runtime's version, Babel copies its newer helpers into each module that uses them.
    ['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }],
  ],
  // zod needs the first plugin. The worklets plugin must be the last one.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
