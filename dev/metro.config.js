const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.cache|\.mypy_cache|test-results)[\\/]/,
].flat();

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'app/global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
