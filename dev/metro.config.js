const config = require('../metro.shared').createMetroConfig(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// Its worker is requested by a path from this directory, but node_modules is in the repository's
// root, which Metro lists after this directory among its watch folders.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(
    url.replace(/^\/(?=node_modules\/expo-sqlite\/web\/worker)/, '/[metro-watchFolders]/1/'),
  );

module.exports = config;
