const { extra } = require('./app.config.js');

// Firebase's iOS build step needs its config file, so without one its native code is left out.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: extra.hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
