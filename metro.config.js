const { createHash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite and Skia are WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build inlines the app config, so Metro's cache must change with the token.
config.cacheVersion = createHash('sha256')
  .update(process.env.TMDB_READ_TOKEN ?? '')
  .digest('hex');

module.exports = config;
