import { mkdtemp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import { prepareTown } from '../../bin/demo/prepareTown.js';
import { expect, test as base } from '../testing/fixtures.js';
import * as demoPlaces from '../testing/places.js';

export { expect };

// The app is not a Node module, but Playwright compiles whatever is required.
const require = createRequire(import.meta.url);
const textsIn = (locale) =>
  require(`../../app/constants/texts/${locale.slice(0, 2)}/index.js`).default;

const SCREENSHOTS = fileURLToPath(new URL('../../screenshots', import.meta.url));
const { TOUR_OSM: osm, TOUR_NAME: name, TOUR_AREA: area, TOUR_PLACES } = process.env;
const TOWN = osm ? { osm, name, area } : {};

// On a real town, TOUR_PLACES lists home, work, a shop and a far place, with semicolons between.
const ROLES = ['HOME', 'WORK', 'SHOP', 'FAR'];
const typedPlaces = TOUR_PLACES?.split(';') ?? ROLES.map((role) => demoPlaces[role].typed);

/** Waits until two pictures in a row agree, or gives up on a screen that keeps moving. */
async function settle(page) {
  let last;
  for (let tries = 0; tries < 5; tries++) {
    await page.waitForTimeout(350);
    const picture = await page.screenshot({ animations: 'disabled' });
    if (last?.equals(picture)) return;
    last = picture;
  }
}

export const test = base.extend({
  textScale: [1, { option: true }],
  hasMap: ({ textScale }, use) => use(textScale === 1),
  serverOptions: TOWN,

  townDir: [
    async ({ scratch }, use) => {
      const townDir = await mkdtemp(join(scratch, 'town-'));
      await prepareTown(TOWN, townDir, () => {});
      await use(townDir);
    },
    { scope: 'worker' },
  ],

  places: ({ server }, use) =>
    use(
      Object.fromEntries(
        typedPlaces.map((typed, index) => [
          ROLES[index],
          { typed, ...server.town.search(typed)[0] },
        ]),
      ),
    ),

  /** The app's text for a key, as a pattern for how it begins. */
  say: ({ locale }, use) =>
    use((key) => {
      const text = key.split('.').reduce((part, step) => part[step], textsIn(locale));
      return new RegExp(
        `^${text
          .split('{{')[0]
          .trim()
          .replace(/[?.+()]/g, '\\$&')}`,
      );
    }),

  /** Saves a screenshot, and fails the tour if axe finds anything serious on the screen. */
  async shot({ app, places, textScale }, use, { project }) {
    const { page } = app;
    const { lat: latitude, lon: longitude } = places.HOME;
    await page.context().setGeolocation({ latitude, longitude, accuracy: 10 });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });

    await use(async (title) => {
      await settle(page);
      await page.screenshot({ path: join(SCREENSHOTS, project.name, `${title}.png`) });
      const { violations } = await new AxeBuilder({ page }).options({ iframes: false }).analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(
          ({ id, nodes }) =>
            `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
        );
      expect.soft(serious, title).toEqual([]);
    });
  },

  tour: ({ app, say, account, places }, use) =>
    use({
      tap: (key) => app.scrollAndTap(app.button(say(key)).last()),
      see: (key) => expect(app.text(say(key)).first()).toBeVisible(),
      tab: (tab) =>
        app.scrollAndTap(app.role('tab', new RegExp(`${say(`tabs.${tab}`).source.slice(1)}$`))),
      async tariff(code) {
        await expect(app.button(say('fare.details'))).toBeVisible();
        await app.scrollAndTap(app.role('radio', say(`tariffs.${code}.name`)));
      },
      /** With large text, part of a sheet lies below its fold. */
      async pullSheetUp() {
        await app.role('heading').hover();
        await app.page.mouse.wheel(0, 1);
        await settle(app.page);
      },
      async pick(place) {
        await expect(app.page.locator('input:focus')).toBeVisible();
        await app.page.keyboard.type(place.typed);
        await app.scrollAndTap(app.result(place).first());
      },
      async order(fields) {
        const trip = {
          tariff: 'comfort',
          pickup: places.HOME,
          destination: places.WORK,
          ...fields,
        };
        return (await account.call('POST', '/v1/orders', trip)).orders;
      },
    }),
});
