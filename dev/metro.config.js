const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The preview renders with react-native-web. That is its only module mapping.
module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  // On two cores, Metro's default is a single worker.
  maxWorkers: availableParallelism(),
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
          unstable_conditionNames: ['browser'],
        },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
