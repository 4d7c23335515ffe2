// eslint-disable-next-line import/named -- ESLint looks at the web twin.
import { withoutPersonalData } from './crashReports';

const originalHandler = ErrorUtils.getGlobalHandler();
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

function start({ hasFirebase, getCrashlytics = () => 'crashlytics' }) {
  const library = { getCrashlytics: jest.fn(getCrashlytics), recordError: jest.fn() };
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => library);
  const { startCrashReports, reportCrash } = require('./crashReports');
  startCrashReports();
  return { ...library, reportCrash };
}

test('a build without the config files never touches Firebase', () => {
  const { getCrashlytics, recordError, reportCrash } = start({ hasFirebase: false });
  reportCrash(new Error('broken'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('reports are dropped silently when Firebase fails to start', () => {
  const { recordError, reportCrash } = start({
    hasFirebase: true,
    getCrashlytics() {
      throw new Error('No Firebase App has been created');
    },
  });
  reportCrash(new Error('broken'));
  expect(recordError).not.toHaveBeenCalled();
});

test('caught and uncaught errors are both reported without the phone number', () => {
  const libraryHandler = jest.fn();
  const { recordError, reportCrash } = start({
    hasFirebase: true,
    getCrashlytics: () => ErrorUtils.setGlobalHandler(libraryHandler),
  });
  const error = new Error('No rider +79161234567');

  reportCrash(error);
  ErrorUtils.getGlobalHandler()(error, true);

  expect(recordError.mock.calls[0][1].message).toBe('No rider …');
  expect(libraryHandler.mock.calls).toMatchObject([[{ message: 'No rider …' }, true]]);
});

test.each([
  ['Bad phone +7 (916) 123-45-67', 'Bad phone …'],
  ['No road at 57.81934,28.33182', 'No road at …'],
  ['Unknown улица Некрасова, 24', 'Unknown …'],
  ['Unexpected "I am at the barrier"', 'Unexpected …'],
  [`Bearer ${'aB3_'.repeat(12)}`, 'Bearer …'],
  ["Cannot read property 'fare' of undefined", "Cannot read property 'fare' of undefined"],
])('%s is reported as %s', (message, reported) => {
  const copy = withoutPersonalData(Object.assign(new TypeError(message), { order: {} }));
  expect(copy.message).toBe(reported);
  expect(copy.stack.split('\n').slice(0, 2)).toEqual([
    `TypeError: ${reported}`,
    expect.stringContaining('crashReports.test.js'),
  ]);
  expect(copy.order).toBeUndefined();
});

test('a thrown value that is no Error is not quoted', () => {
  expect(withoutPersonalData('Ivan').message).not.toContain('Ivan');
});
