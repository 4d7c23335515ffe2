import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { prepareTown } from '../../bin/demo/prepareTown.js';
import { openAccount } from './account.js';
import { createDriver } from './driver.js';
import { controlNetwork } from './network.js';
import { HOME } from './places.js';
import { RiderApp } from './RiderApp.js';
import { startServer } from './server.js';

export { expect };

export const gpsFix = ({ lat, lon }, accuracy = 10) => ({
  latitude: lat,
  longitude: lon,
  accuracy,
});

/** What the browser logs when the API refuses a request. */
export const refusedWith = (status) => new RegExp(`responded with a status of ${status}`);

function turnOffWebGl() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
    return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
  };
}

export const test = base.extend({
  /** Drawing the map in software is slow, so only the tests that look at it ask for it. */
  hasMap: [false, { option: true }],
  /** For startServer: `flatFare`, `drivers`, `speed`, `env`. */
  serverOptions: [{}, { option: true }],
  permissions: ['geolocation'],

  scratch: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'city-taxi-e2e-'));
      await use(folder);
      await rm(folder, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  townDir: [
    async ({ scratch }, use) => {
      const townDir = await mkdtemp(join(scratch, 'town-'));
      await prepareTown({}, townDir, () => {});
      await use(townDir);
    },
    { scope: 'worker' },
  ],

  async server({ scratch, townDir, serverOptions }, use) {
    const dataDir = await mkdtemp(join(scratch, 'data-'));
    const server = await startServer({ townDir, dataDir, ...serverOptions });
    await use(server);
    await server.close();
  },

  account: async ({ server }, use) => use(await openAccount(server)),

  driver: ({ server }, use) => use(createDriver(server)),

  /** A page error or a console error fails the test, unless it has called `errors.allow(pattern)`. */
  async errors({ server }, use) {
    const [seen, allowed] = [[], []];
    await use({
      allow: (...patterns) => allowed.push(...patterns),
      watch(page) {
        page.on('pageerror', (error) => seen.push(error.stack ?? error.message));
        page.on('console', (message) => {
          const source = message.location().url.replace(server.url, '');
          if (message.type() === 'error') seen.push(`${message.text()} at ${source}`);
        });
      },
    });
    expect(seen.filter((error) => !allowed.some((pattern) => pattern.test(error)))).toEqual([]);
  },

  /** Gives the app, not yet opened, in a page of a phone that stands at HOME. */
  async installApp({ server, errors, hasMap }, use) {
    await use(async (page) => {
      errors.watch(page);
      if (!hasMap) await page.addInitScript(turnOffWebGl);
      await page.context().setGeolocation(gpsFix(server.addressOf(HOME)));
      return new RiderApp(page, server);
    });
  },

  // `installApp` comes first so that the page is closed before its server is.
  app: async ({ installApp, page }, use) => use(await installApp(page)),

  async secondApp({ installApp, browser }, use) {
    const page = await browser.newPage();
    await use(await installApp(page));
    await page.close();
  },

  async network({ errors, page }, use) {
    // The second is a frame that was on its way through Playwright when its socket was cut.
    errors.allow(/net::ERR_(FAILED|INTERNET_DISCONNECTED)/, /WebSocket is already in CLOSING/);
    await use(await controlNetwork(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
