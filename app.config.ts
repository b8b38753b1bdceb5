import type {ExpoConfig} from 'expo/config';

import brand from './assets/brand.json';
import {description, version} from './package.json';
import blockedPermissions from './plugins/blockedPermissions.json';

const APP_ID = 'app.forkspin.mobile';

const artwork = (name: string): string => `./generated/app/${name}.png`;

const config: ExpoConfig = {
  name: 'Forkspin',
  slug: 'forkspin',
  scheme: 'forkspin',
  version,
  description,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: artwork('icon'),
  primaryColor: brand.green,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: {usesNonExemptEncryption: false},
    // Lets a timer through a Focus mode.
    entitlements: {'com.apple.developer.usernotifications.time-sensitive': true},
    infoPlist: {
      // A debug build loads its code from a computer on the local network.
      NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: artwork('adaptive'),
      monochromeImage: artwork('monochrome'),
      backgroundColor: brand.green,
    },
    // Without an exact alarm a timer can ring an hour late. The second is for Android 12.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  experiments: {reactCompiler: true},
  web: {bundler: 'metro', output: 'single', favicon: artwork('favicon')},
  plugins: [
    // Plugins edit a file in reverse order, so these come first to have the last word.
    './plugins/withoutPush.ts',
    './plugins/withHttpsOnly.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withIosPrivacy.ts',
    // Built with Xcode 27, an app without scenes is stopped at launch by iOS 27.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    [
      'expo-notifications',
      {
        icon: artwork('notification'),
        color: brand.green,
        sounds: ['./generated/sounds/timer_alert.wav'],
      },
    ],
    [
      'expo-audio',
      {microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false},
    ],
    ['expo-localization', {supportedLocales: ['en', 'fr', 'es']}],
    [
      'expo-splash-screen',
      {
        image: artwork('splash'),
        imageWidth: 180,
        backgroundColor: brand.lightBackground,
        dark: {image: artwork('splash-dark'), backgroundColor: brand.darkBackground},
      },
    ],
  ],
};

export default config;
