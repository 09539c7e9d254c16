const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // On the web, SQLite is WebAssembly.
  config.resolver.assetExts.push('wasm');
  return config;
};
