const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

/** Large directories that no browser bundle imports. Watching them delays the start. */
const UNUSED_DIRECTORIES = [
  /node_modules\/(@?firebase|@fawazahmed0|@?jest[^/]*|@testing-library|@types|@typescript-eslint|eslint[^/]*)(\/|$)/,
  /node_modules\/(@[^/]+\/)?[^/]+\/(android|apple|cpp|ios|windows|Common|React|ReactAndroid|ReactCommon)(\/|$)/,
  /\.(d\.ts|map)$/,
];

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    blockList: [...phoneConfig.resolver.blockList, ...UNUSED_DIRECTORIES],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // Without `module`, the tslib of pdf-lib resolves to a wrapper that works only in Node.
    unstable_conditionNames: ['browser', 'module'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
