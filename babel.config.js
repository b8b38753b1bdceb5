module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Imports each Paper component from its own file, so that unused ones stay out of the bundle.
    env: {production: {plugins: ['react-native-paper/babel']}},
  };
};
