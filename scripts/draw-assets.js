// Renders the SVG sources in app/assets/art/ to the PNGs that the app ships.
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { chromium } from '@playwright/test';
import { ensureBrowser } from './lib/browser.js';
import { APP } from './lib/paths.js';

const ASSETS = join(APP, 'assets');
const MARKER_SIZE = 56;
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

const picture = (name, width, height) => [name, `pictures/${name}`, width * 3, height * 3];
const square = (source, target, size) => [source, target, size, size];

const markers = (await readdir(join(ASSETS, 'art/map'))).map((file) => basename(file, '.svg'));
const drawings = [
  ...['economy', 'comfort', 'lady', 'auction'].map((tariff) => picture(`car-${tariff}`, 120, 56)),
  picture('logo', 96, 96),
  picture('centre-pin', 40, 52),
  square('icon', 'icon', 1024),
  square('adaptive-icon', 'adaptive-icon', 1024),
  square('adaptive-icon', 'splash', 768),
  square('logo', 'favicon', 64),
  square('notification-icon', 'notification-icon', 96),
  ...markers.flatMap((name) =>
    Object.entries(DENSITIES).map(([suffix, density]) =>
      square(`map/${name}`, `map/${name}${suffix}`, MARKER_SIZE * density),
    ),
  ),
];

const readArt = (name) => readFile(join(ASSETS, 'art', `${name}.svg`), 'utf8');
const parts = await readArt('parts');

const browser = await chromium.launch({ executablePath: await ensureBrowser() });
const page = await browser.newPage();
for (const [source, target, width, height] of drawings) {
  // A page cannot borrow from another local file, so the shared parts are put beside the drawing.
  const art = (await readArt(source)).replaceAll('parts.svg#', '#');
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>body{margin:0}svg{position:absolute}</style>${parts}${art}`);
  await page.screenshot({ path: join(ASSETS, `${target}.png`), omitBackground: true });
}
await browser.close();
console.log(`Drew ${drawings.length} pictures in ${ASSETS}`);
