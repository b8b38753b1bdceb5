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

module.exports = config;
