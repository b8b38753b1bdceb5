import {type ConfigPlugin, withAppDelegate} from 'expo/config-plugins';

/** The opening of the method that runs at launch, up to its brace. */
const LAUNCH_METHOD = /didFinishLaunchingWithOptions \w+:[^{]*\{\n/;

// expo-sqlite keeps its files in Documents/SQLite, which iCloud backs up unless told not to.
// The folder is made here, as the flag needs it to exist and SQLite has not yet opened.
const EXCLUDE_DATABASE = `    do {
      let documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var folder = documents.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the database from backup: %@", error.localizedDescription)
    }

`;

// Expo's fetch has no cache option, and stores replies in the shared cache.
const DISABLE_HTTP_CACHE = `    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)

`;

export const insertAtLaunch = (appDelegate: string, swift: string): string => {
  if (appDelegate.includes(swift)) return appDelegate;
  if (!LAUNCH_METHOD.test(appDelegate)) {
    throw new Error('AppDelegate has no Swift launch method');
  }
  return appDelegate.replace(LAUNCH_METHOD, (opening) => opening + swift);
};

const withIosPrivacy: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = [EXCLUDE_DATABASE, DISABLE_HTTP_CACHE].reduce(
      insertAtLaunch,
      mod.modResults.contents,
    );
    return mod;
  });

export default withIosPrivacy;
