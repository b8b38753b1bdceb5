import {AndroidConfig, type ConfigPlugin, withAndroidManifest} from 'expo/config-plugins';

/** Android 8 and older allow cleartext by default. The debug manifest allows it again, for Metro. */
const withHttpsOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

export default withHttpsOnly;
