/** Libraries with no native side, in which nothing counts on an import having run. */
const PLAIN_LIBRARIES =
  /node_modules[\\/](react-native-(paper|web)|@react-navigation|@expo[\\/]vector-icons|@gorhom)[\\/]/;

/** Their own files are all ES modules, unlike their pictures and data. */
const OWN_MODULE = /^(\.|react-native-web\/)(?!.*\.(png|json|ttf)$)/;

/**
 * Metro's `inlineRequires` runs a module when it is first used, unless its import is wrapped for
 * the sake of CommonJS, as each default import otherwise is.
 */
const importInterop = (source, file) =>
  PLAIN_LIBRARIES.test(file) && OWN_MODULE.test(source) ? 'none' : 'babel';

// Expo's own transform makes each export a getter, which costs a call on every use.
const modules = {
  plugins: [
    [
      require.resolve('@babel/plugin-transform-modules-commonjs'),
      {importInterop, strictMode: false, allowTopLevelThis: true},
    ],
  ],
};

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    // Presets run in reverse, and the modules must come last.
    presets: [modules, ['babel-preset-expo', {disableImportExportTransform: true}]],
    env: {
      // Imports each Paper component from its own file, so that unused ones stay out of the bundle.
      production: {plugins: ['react-native-paper/babel']},
      // Jest has no `import()` without Node's experimental modules.
      test: {plugins: ['dynamic-import-node']},
    },
  };
};
