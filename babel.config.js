module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Imports each Paper component from its own file, so that unused ones stay out of the bundle.
      production: {plugins: ['react-native-paper/babel']},
      // Jest has no `import()` without Node's experimental modules.
      test: {plugins: ['dynamic-import-node']},
    },
  };
};
