const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const english = require('./locales/en.json');

const APP_ID = process.env.APP_ID ?? 'ru.citytaxi.rider';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const hasFirebase = Object.values(FIREBASE_FILES).every((file) =>
  fs.existsSync(path.join(__dirname, file)),
);
const firebaseFile = (platform) => hasFirebase && { googleServicesFile: FIREBASE_FILES[platform] };

module.exports = {
  name: 'City Taxi',
  slug: 'city-taxi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ru: './locales/ru.json' },
  ios: { bundleIdentifier: APP_ID, ...firebaseFile('ios') },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#000000' },
    ...firebaseFile('android'),
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  extra: { hasMapsKey: Boolean(MAPS_KEY), hasFirebase },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      { locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFC107' }],
    ['expo-splash-screen', { image: './assets/splash.png', backgroundColor: '#000000' }],
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    ...(MAPS_KEY ? [['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }]] : []),
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};
