const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(/[/\\](\.build|\.screenshots|test-results)[/\\]/);
// Babel's CommonJS transform, which Jest and the preview also use, emits less code than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: false},
});

module.exports = config;
