import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startDemo } from '../../bin/demo/startDemo.js';
import { ensureTownSettings } from '../../server/index.js';

async function setFlatFare(dataDir, flatFare) {
  await ensureTownSettings(dataDir);
  const file = join(dataDir, 'town.json');
  const settings = JSON.parse(await readFile(file, 'utf8'));
  const flat = { baseFare: flatFare, perKm: 0, perMin: 0, minFare: flatFare };
  Object.values(settings.tariffs).forEach((tariff) => Object.assign(tariff, flat));
  await writeFile(file, JSON.stringify(settings));
}

/**
 * A demo with an empty database and no drivers, on a copy of the town in `townDir`. `flatFare` makes
 * every route cost that much. Other options, and most of the result, are startDemo's.
 */
export async function startServer({ townDir, dataDir, flatFare, ...options }) {
  await cp(townDir, dataDir, { recursive: true });
  if (flatFare) await setFlatFare(dataDir, flatFare);
  let aheadMs = 0;
  const demo = await startDemo({
    dataDir,
    drivers: false,
    webRoot: process.env.WEB_ROOT,
    now: () => Date.now() + aheadMs,
    ...options,
  });

  return {
    ...demo,
    advanceClock: (ms) => (aheadMs += ms),
    /** One of places.js as an Address. */
    addressOf({ typed, label }) {
      const [{ lat, lon }] = demo.town.search(typed);
      return { label, lat, lon };
    },
    charges: () =>
      demo.cards.received.filter(({ type }) => type === 'charge.create').map(({ data }) => data),
    /** The sign-in codes that have been sent to a phone, oldest first. */
    codesTo: (phone) => demo.dispatch.textsTo(phone).flatMap(({ code }) => code ?? []),
  };
}
