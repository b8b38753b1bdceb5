import {type ConfigPlugin, withAppDelegate} from 'expo/config-plugins';

/** The opening of the method that runs at launch, up to its brace. */
const LAUNCH_METHOD = /didFinishLaunchingWithOptions \w+:[^{]*\{\n/;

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

export const excludeDatabaseAtLaunch = (appDelegate: string): string => {
  if (appDelegate.includes(EXCLUDE_DATABASE)) return appDelegate;
  if (!LAUNCH_METHOD.test(appDelegate)) {
    throw new Error('AppDelegate has no Swift launch method in which to exclude the database');
  }
  return appDelegate.replace(LAUNCH_METHOD, (opening) => opening + EXCLUDE_DATABASE);
};

/** expo-sqlite keeps its files in Documents/SQLite, which iCloud backs up unless told not to. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabaseAtLaunch(mod.modResults.contents);
    return mod;
  });

export default withoutICloudBackup;
