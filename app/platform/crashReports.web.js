// Crashlytics has no browser version, and React already logs a caught error to the console.
export const startCrashReports = () => {};

export const reportCrash = () => {};
