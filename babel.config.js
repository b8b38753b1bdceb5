/** Libraries with no native side, in which nothing counts on an import having run. */
const PLAIN_LIBRARIES =
  /node_modules[\\/](react-native-(paper|web)|@react-navigation|@expo[\\/]vector-icons|@gorhom)[\\/]/;

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Metro's `inlineRequires` puts off only named imports. Here default ones wait for their use too.
    overrides: [
      {
        test: (file) => PLAIN_LIBRARIES.test(file),
        presets: [
          ['babel-preset-expo', {disableImportExportTransform: false, lazyImports: () => true}],
        ],
      },
    ],
    env: {
      // Imports each Paper component from its own file, so that unused ones stay out of the bundle.
      production: {plugins: ['react-native-paper/babel']},
      // Jest has no `import()` without Node's experimental modules.
      test: {plugins: ['dynamic-import-node']},
    },
  };
};
