const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Paper would bundle the whole icon font; the app's own Icon has just the glyphs in use.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName.endsWith('vector-icons/MaterialCommunityIcons')
    ? {type: 'sourceFile', filePath: require.resolve('./src/components/Icon.tsx')}
    : context.resolveRequest(context, moduleName, platform);

// A module runs when it is first used, not when it is imported, which keeps it off the start.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// A build writes its settings into the code, and Metro's cache would not notice when they change.
config.transformerPath = require.resolve('./scripts/metroWorker.js');
config.cacheStores = config.cacheStores.map((store) => ({
  get: (key) => store.get(key),
  set: (key, result) => (result.holdsSettings ? Promise.resolve() : store.set(key, result)),
  clear: () => store.clear(),
}));

module.exports = config;
