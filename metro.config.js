const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(/[/\\](\.build|\.screenshots|test-results)[/\\]/);

module.exports = config;
