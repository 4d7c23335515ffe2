// Puts small cuts of the app's fonts into the exported page, so that they load beside its script.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { listFiles } from './files.js';
import { APP } from './paths.js';

const requireFromApp = createRequire(join(APP, 'package.json'));

const ICON_MAP =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
const FOLDERS_WITH_ICONS = ['components', 'constants', 'screens'];
// Latin, Cyrillic, punctuation, the rouble and euro signs, №, arrows and minus.
const TEXT_RANGES = [
  [0x20, 0xff],
  [0x400, 0x45f],
  [0x2000, 0x203a],
  [0x20ac, 0x20bd],
  [0x2116, 0x2116],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
];

/** Any quoted word in the app's code may name an icon, and so may its outlined form. */
function iconRanges() {
  const codePoints = requireFromApp(ICON_MAP);
  const code = FOLDERS_WITH_ICONS.flatMap((folder) =>
    listFiles(join(APP, folder)).map((file) => readFileSync(join(APP, folder, file), 'utf8')),
  );
  const words = new Set(code.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.entries(codePoints)
    .filter(([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => [codePoint, codePoint]);
}

const charactersOf = ([first, last]) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

const cssRange = (range) => `U+${range.map((codePoint) => codePoint.toString(16)).join('-')}`;

async function cutFont(folder, file) {
  const [name] = basename(file).split('.');
  const [family, ranges] = name === 'Ionicons' ? ['ionicons', iconRanges()] : [name, TEXT_RANGES];
  const bytes = await requireFromApp('subset-font')(
    readFileSync(join(folder, file)),
    ranges.map(charactersOf).join(''),
    { targetFormat: 'woff2' },
  );
  const cut = `assets/${name}.${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.woff2`;
  writeFileSync(join(folder, cut), bytes);
  return {
    link: `<link rel="preload" href="/${cut}" as="font" crossorigin>`,
    // The browser fetches the whole font only for a character that the cut lacks.
    faces:
      `@font-face{font-family:${family};src:url("/${file}");font-display:swap}` +
      `@font-face{font-family:${family};src:url("/${cut}");unicode-range:${ranges.map(cssRange)}}`,
  };
}

export async function preloadFonts(folder) {
  const files = listFiles(folder).filter((file) => file.endsWith('.ttf'));
  const fonts = await Promise.all(files.map((file) => cutFont(folder, file)));
  // expo-font takes the faces in a sheet of this id as loaded, as after Expo's static rendering.
  const sheet = `<style id="expo-generated-fonts">${fonts.map(({ faces }) => faces).join('')}</style>`;
  const tags = [...fonts.map(({ link }) => link), sheet].join('');
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags}</head>`));
}
