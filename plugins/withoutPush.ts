import {type ConfigPlugin, withEntitlementsPlist} from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
