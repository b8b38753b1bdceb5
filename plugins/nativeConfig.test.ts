import type {AndroidConfig, InfoPlist} from 'expo/config-plugins';
import {XML} from 'expo/config-plugins';
import {execFileSync} from 'node:child_process';
import {cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {version} from '../package.json';
import {LANGUAGES} from '../src/domain/language';
import {insertAtLaunch} from './withIosPrivacy';

interface Introspected {
  ios: {infoPlist: InfoPlist; entitlements: Record<string, unknown>};
  android: {manifest: AndroidConfig.Manifest.AndroidManifest};
}

const expo = (cwd: string, args: string[]) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });

// A copy, so that native folders in the work tree are neither read nor written.
const project = mkdtempSync(join(tmpdir(), 'forkspin-native-'));
const written = (path: string) => readFileSync(join(project, path), 'utf8');
let ios: Introspected['ios'];
let manifest: Introspected['android']['manifest']['manifest'];

beforeAll(() => {
  const inputs = [
    'app.config.ts',
    'package.json',
    'assets',
    'plugins',
    'generated/app',
    'generated/sounds',
  ];
  for (const path of inputs) cpSync(path, join(project, path), {recursive: true});
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');

  const config = JSON.parse(expo(project, ['config', '--type', 'introspect', '--json']));
  const results: Introspected = config._internal.modResults;
  ios = results.ios;
  manifest = results.android.manifest.manifest;

  const template = resolve('node_modules/expo/template.tgz');
  expo(project, ['prebuild', '--no-install', '--template', template]);
});

afterAll(() => rmSync(project, {recursive: true, force: true}));

describe('Android', () => {
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] ?? [])
      .filter(({$}) => ($['tools:node'] === 'remove') === removed)
      .map(({$}) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('the app itself asks only for the network, sound, vibration and exact alarms', () => {
    expect(permissions(false)).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('no library can merge in the microphone, storage, overlays, push or badges', () => {
    expect(permissions(true)).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
        'READ_APP_BADGE',
      ]),
    );
  });

  test('there is no backup, cleartext traffic or background service', () => {
    const application = manifest.application?.[0];
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
    expect(application?.service ?? []).toEqual([]);
  });

  test("the database's folder stays out of the cloud, but goes with a device transfer", async () => {
    const rules = written('android/app/src/main/res/xml/data_extraction_rules.xml');
    const noFiles = [{exclude: expect.arrayContaining([{$: {domain: 'file', path: '.'}}])}];
    expect(await XML.parseXMLAsync(rules)).toEqual({
      'data-extraction-rules': {'cloud-backup': noFiles},
    });
  });

  test.each([
    'raw/timer_alert.wav',
    'drawable-xxxhdpi/notification_icon.png',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
    'xml/locales_config.xml',
  ])('%s is among the resources', (path) => {
    expect(existsSync(join(project, 'android/app/src/main/res', path))).toBe(true);
  });
});

// Expo writes no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  const appDelegate = () => written('ios/Forkspin/AppDelegate.swift');

  test('timers are time-sensitive, and there is no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(written('ios/Forkspin/Forkspin.entitlements')).not.toContain('aps-environment');
  });

  test('there is no privacy prompt, background mode or arbitrary load', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("the version, languages and orientations are the app's", () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      CFBundleLocalizations: LANGUAGES,
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
      ]),
    });
  });

  test('the notification sound is a resource', () => {
    expect(written('ios/Forkspin.xcodeproj/project.pbxproj')).toContain(
      'timer_alert.wav in Resources',
    );
  });

  test('the database is excluded from iCloud at launch, before any JavaScript runs', () => {
    expect(appDelegate()).toMatch(
      /didFinishLaunchingWithOptions[^]*"SQLite"[^]*isExcludedFromBackup = true[^]*reactNativeFactory = /,
    );
  });

  test('the HTTP cache is turned off at launch', () => {
    expect(appDelegate()).toContain('URLCache(memoryCapacity: 0, diskCapacity: 0');
  });

  test('the app starts from a scene, as iOS 27 demands', () => {
    expect(written('ios/Forkspin/Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(appDelegate()).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(appDelegate()).not.toContain('startReactNative');
  });

  test('a second prebuild adds nothing, and an unknown AppDelegate stops the build', () => {
    expect(insertAtLaunch(appDelegate(), '    URLCache.shared.removeAllCachedResponses()')).toBe(
      appDelegate(),
    );
    expect(() => insertAtLaunch('class AppDelegate {}', 'launch()')).toThrow('launch method');
  });
});
