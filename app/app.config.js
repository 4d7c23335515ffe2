const fs = require('node:fs');
const path = require('node:path');
const { withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');
const english = require('./locales/en.json');

const APP_ID = process.env.APP_ID || 'ru.citytaxi.rider';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const GROUND = '#000000';

const hasFirebase = Object.values(FIREBASE_FILES).every((file) =>
  fs.existsSync(path.join(__dirname, file)),
);
const firebaseFile = (platform) => hasFirebase && { googleServicesFile: FIREBASE_FILES[platform] };

// Firebase needs static frameworks, which it supports through CocoaPods but not Swift packages.
const FIREBASE_PLUGINS = [
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

// Expo's template and our libraries ask for these, for features that the app does not use.
const UNUSED_ON_ANDROID = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Our notifications are local, and a free Apple account cannot sign an app that asks for push.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = {
  name: 'City Taxi',
  slug: 'city-taxi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ru: './locales/ru.json' },
  ios: { bundleIdentifier: APP_ID, ...firebaseFile('ios') },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GROUND },
    // The offline copies hold the rider's addresses, and a backup would outlive a deleted account.
    allowBackup: false,
    blockedPermissions: UNUSED_ON_ANDROID,
    ...firebaseFile('android'),
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { reactCompiler: true },
  extra: { hasMapsKey: Boolean(MAPS_KEY), hasFirebase },
  plugins: [
    // The first plugin in the list has the last word.
    withoutPush,
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the library links Core Motion and the App Store demands a text.
        motionUsagePermission: english.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFC107' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: GROUND },
    ],
    ...(MAPS_KEY ? [['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }]] : []),
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};
