import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import {join} from 'node:path';

const RULES_NAME = 'data_extraction_rules';

// Each domain is walked by itself, so excluding the root is not enough.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const nothing = {exclude: DOMAINS.map((domain) => ({$: {domain, path: '.'}}))};
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {'data-extraction-rules': {'cloud-backup': nothing}},
      });
      return mod;
    },
  ]);

/** The rules of Android 12 and later. They name no `device-transfer`, which leaves it on. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

export default withoutAndroidBackup;
