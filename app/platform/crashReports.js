import Constants from 'expo-constants';

// Quoted text, anything in Cyrillic (addresses and names), tokens, phone numbers and coordinates.
const PERSONAL = /"[^"]*"|[а-яё][а-яё\d\s,./-]*|[\w.-]{32,}|\+?\d[\d\s().,-]{3,}\d/gi;
const STACK_FRAME = /^\s+at |^[^\s@]*@\S+:\d+/;

/** A copy that keeps the kind of error and where it happened, and nothing about the rider. */
export function withoutPersonalData(thrown) {
  const error = thrown instanceof Error ? thrown : new Error('A value that is no Error was thrown');
  const message = String(error.message).replace(PERSONAL, '…');
  const frames = String(error.stack)
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const stack = [`${error.name}: ${message}`, ...frames].join('\n');
  return Object.assign(new Error(message), { name: error.name, stack });
}

let record = () => {};

/** Does nothing in a build that has no Firebase config files. */
export function startCrashReports() {
  if (!Constants.expoConfig?.extra?.hasFirebase) return;
  try {
    // Required only here, since loading it needs native code that Expo Go lacks.
    const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, withoutPersonalData(error));

    // getCrashlytics has just installed the handler that reports uncaught errors.
    const reportUncaught = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaught(withoutPersonalData(error), isFatal),
    );
  } catch {
    // Reports are dropped rather than cost the rider a taxi.
  }
}

export const reportCrash = (error) => record(error);
