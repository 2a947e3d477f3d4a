const {readFileSync} = require('node:fs');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';

/** Selects the renderer only. The entry point passes in every browser service. */
const RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['@react-native/assets-registry/registry', ASSET_REGISTRY],
]);

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  return (request, response, next) => {
    if (request.url.split('?')[0] !== '/') {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(readFileSync(path.join(__dirname, 'index.html')));
  };
}

const defaultConfig = getDefaultConfig(PROJECT_ROOT);

module.exports = mergeConfig(defaultConfig, {
  projectRoot: PROJECT_ROOT,
  // The default is one worker on a 2-core CI machine.
  maxWorkers: Math.max(defaultConfig.maxWorkers, 2),
  resolver: {
    platforms: ['web'],
    assetExts: [...defaultConfig.resolver.assetExts, 'wasm'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    blockList: /[/\\](\.build|\.screenshots|test-results)[/\\]/,
    resolveRequest,
  },
  transformer: {assetRegistryPath: ASSET_REGISTRY},
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {enhanceMiddleware},
});
