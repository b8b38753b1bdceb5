const {unstable_transformerPath: expoWorkerPath} = require('expo/metro-config');

const expoWorker = require(expoWorkerPath);

/** What Babel replaces with the environment's values, and with the app config. */
const SETTINGS = ['EXPO_PUBLIC_', 'APP_MANIFEST'];

/** Expo's transform, which here also says whether a file holds settings: see metro.config.js. */
module.exports = {
  ...expoWorker,
  transform: async (config, projectRoot, file, source, options) => ({
    ...(await expoWorker.transform(config, projectRoot, file, source, options)),
    holdsSettings: SETTINGS.some((name) => source.includes(name)),
  }),
};
