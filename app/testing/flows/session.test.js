import { act } from '@testing-library/react-native';

import { http } from '../../services/http';
import { NO_ANSWER } from '../cannedApi';
import { completed, HOME, HOSPITAL, RIDER, SMS_CODE, STATION, TEMPLATE } from '../cannedData';
import { refusal } from '../cannedRoutes';
import { phone } from '../phone';
import {
  api,
  button,
  expectNoText,
  expectText,
  kill,
  launch,
  launchSignedIn,
  live,
  readDisk,
  restart,
  tap,
  type,
  wait,
  writeDisk,
} from '../realApp';
import storedVersion1 from './storedVersion1.json';

const REFRESH = 'POST /v1/auth/refresh';

async function signIn(code = SMS_CODE) {
  await type('Phone number', '8 (916) 123-45-67');
  await tap('Get code');
  await type('Code from the SMS', code);
}

/** The outcomes of `count` requests that leave together with an expired token. */
async function askWithExpiredToken(count, waitMs) {
  api.expireAccessToken();
  let outcomes;
  await act(async () => {
    outcomes = Promise.allSettled(Array.from({ length: count }, () => http.get('/v1/me')));
  });
  await wait(waitMs);
  return outcomes;
}

describe('sign-in', () => {
  test('takes a phone and a code, leads to the Map and outlives a restart', async () => {
    await launch();
    await tap('Get code');
    expectText('Enter a full number: +7 and ten digits');
    await signIn('000000');
    expect(api.sent('POST /v1/auth/code').map(({ body }) => body)).toEqual([
      { phone: RIDER.phone },
    ]);
    expectText('Wrong or expired code');

    await type('Code from the SMS', `Code: ${SMS_CODE}`);
    expectText(HOME.label);
    expect(live.isConnected()).toBe(true);
    await restart();
    expectText(HOME.label);
    expect(JSON.stringify(await readDisk())).not.toContain(api.tokens.refreshToken);
  });

  test('lets a mistyped referral code be corrected without a new SMS', async () => {
    const verify = api.routes['POST /v1/auth/verify'];
    api.routes['POST /v1/auth/verify'] = (request) => {
      if (request.body.referralCode !== 'FRIEND22') throw refusal('unknown_referral');
      return verify(request);
    };
    await launch();
    await tap('I have a referral code');
    await type(/^Referral code/, 'friend 2');
    await signIn();
    expectText(/^No such referral code/);
    await type(/^Referral code/, 'friend 22');
    await tap('Sign in');
    expectText('Where to?');
  });

  test('is where an unreadable secure store leads, and still works', async () => {
    await launchSignedIn();
    phone.isSecureStoreBroken = true;
    await restart();
    await signIn();
    expectText('Where to?');
  });
});

describe('the session', () => {
  test('five 401s at once cause one refresh', async () => {
    await launchSignedIn();
    const outcomes = await askWithExpiredToken(5);
    expect(outcomes).toEqual(Array(5).fill({ status: 'fulfilled', value: RIDER }));
    expect(api.sent(REFRESH)).toHaveLength(1);
  });

  test('a refresh that times out signs nobody out, and the next one works', async () => {
    await launchSignedIn();
    const refresh = api.routes[REFRESH];
    api.routes[REFRESH] = () => NO_ANSWER;
    expect(await askWithExpiredToken(1, 10_000)).toMatchObject([{ reason: { code: 'timeout' } }]);
    expectText('Where to?');

    api.routes[REFRESH] = refresh;
    await wait(10_000);
    expect(await askWithExpiredToken(1)).toMatchObject([{ value: RIDER }]);
  });

  test('a refused refresh signs the rider out', async () => {
    await launchSignedIn();
    api.issueTokens();
    await askWithExpiredToken(1);
    expect(button('Get code')).toBeEnabled();
    expect(phone.secrets.size).toBe(0);
  });

  test('a socket refused for its token comes back with a new one', async () => {
    await launchSignedIn();
    api.expireAccessToken();
    live.drop();
    await wait(1000);
    expect(api.sent(REFRESH)).toHaveLength(1);
    expect(live.isConnected()).toBe(true);
  });

  test.each(['Sign out', 'Delete account'])('"%s" leaves nothing on the phone', async (action) => {
    api.templates = [TEMPLATE];
    api.addOrder(completed(250));
    await launchSignedIn();
    await wait(3000);
    expect(JSON.stringify(await readDisk())).toContain(STATION.label);

    await tap(/^Profile/);
    await tap(action);
    await tap(/^(Sign out|Delete|Delete account)$/);
    await wait(2000);
    expect(button('Get code')).toBeEnabled();
    expect(phone.secrets.size).toBe(0);
    expect(live.isConnected()).toBe(false);
    const disk = JSON.stringify(await readDisk());
    for (const personal of [STATION.label, HOSPITAL.label, RIDER.phone, `"lat\\":${HOME.lat},`]) {
      expect(disk).not.toContain(personal);
    }
  });
});

// The file is what the first release wrote. A new format adds a file, and never changes this one.
test('version 1 of the phone’s storage opens whole, with no signal', async () => {
  jest.setSystemTime(storedVersion1.savedAt + 60_000);
  phone.secrets = new Map(Object.entries(storedVersion1.secureStore));
  phone.fix = null;
  await writeDisk(storedVersion1.asyncStorage);
  api.isReachable = false;
  await launch();

  expectText('Skoda Octavia, белый');
  expectText('250 ₽');
  await tap('Chat');
  expectText('Еду');
  expectText('Жду у ворот');
  expectText(/Sending…/);
  await tap('Back');
  await tap('Back');
  expectText(TEMPLATE.name);
  await tap(/^History/);
  expectText('310 ₽');
  await tap(/^Profile/);
  expectText('+7 (916) 123-45-67');
  await tap('Payment cards');
  expectText(/4242/);
  expectNoText('Could not load');

  await kill();
  const stored = Object.entries(storedVersion1.asyncStorage);
  const now = Object.fromEntries(await readDisk());
  for (const [key, value] of stored.filter(([, { state }]) => state)) {
    expect(JSON.parse(now[key]).state).toMatchObject(value.state);
  }
});
