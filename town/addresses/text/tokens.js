// Splits a query, or a name in the data, into tokens:
//
//   text       a word in lower case with е for ё, or a number's digits
//   gap        what stands before it: '' (nothing), ' ', '-', '/' or ','
//   isNumber
//   ending     of a number: «я» in «2-я», or ''
//   isOrdinal  the ending cannot be a house's letter, as «е» in «2е» can

const LATIN_TWINS = 'abcehkmnoprtuxy';
const CYRILLIC_TWINS = 'авсенкмпоргтиху';
const twinsOf = (from, to) => new Map([...from].map((letter, i) => [letter, to[i]]));
const TO_CYRILLIC = twinsOf(LATIN_TWINS, CYRILLIC_TWINS);
const TO_LATIN = twinsOf(CYRILLIC_TWINS, LATIN_TWINS);

const ACCENTED = { ё: 'е', ë: 'e', š: 'sh', ŝ: 'sh', ž: 'zh', č: 'ch', â: 'ya', û: 'yu', è: 'e' };
const ACCENTED_LETTER = new RegExp(`[${Object.keys(ACCENTED).join('')}]`, 'g');
const INVISIBLE = /[\p{M}\p{Cf}]|(?<=\p{L})['’`ʹʺ]+(?=\p{L})/gu;
const GLUED_ENDING = /(?<=\d-?)й(?=[а-я])/g;
const TOKEN = /([^\p{L}\d]*)(\d+|\p{L}+)/gu;

const CONTRACTIONS = new Set(
  `пр-т пр-кт пр-д пр-зд б-р бул-р р-н р-он м-н мкр-н мк-н кв-л ул-ца ш-се п-к ж-д д-с с-т т-ц б-ца
   pr-t pr-kt pr-d b-r r-n`.split(/\s+/),
);
const LETTER_ENDING = /^[емихюeij]$/;
const ORDINAL_ENDING =
  /^([аь]?я|[иыое]?й|[оыь]е|о?го|ому|[оы]м|ую|т?и|a?[yji]a|[iyo]?[yj]|[iyo]i|oy?e|o?go|st|nd|rd|th)$/;

export const hasLatin = (text) => /[a-z]/i.test(text);
export const hasCyrillic = (text) => /[а-яё]/i.test(text);
export const isLetter = (token) => token?.isNumber === false && token.text.length === 1;
export const isWord = (token) => token?.isNumber === false && token.text.length > 1;

/** No comma parts the token from the one before it. */
export const runsOn = (token) => token !== undefined && token.gap !== ',';

export const wordToken = (text, gap) => ({
  text,
  gap,
  isNumber: false,
  ending: '',
  isOrdinal: false,
});

export const numberToken = (text, gap, isOrdinal = false) => ({
  text,
  gap,
  isNumber: true,
  ending: '',
  isOrdinal,
});

const swap = (text, twins) => text.replace(/./g, (letter) => twins.get(letter) ?? letter);

/** Reads Latin letters as the Cyrillic ones that they look like. */
export const asCyrillic = (text) => swap(text, TO_CYRILLIC);

function inOneAlphabet(word) {
  if (!hasLatin(word) || !hasCyrillic(word)) return word;
  const cyrillic = asCyrillic(word);
  if (!hasLatin(cyrillic)) return cyrillic;
  const latin = swap(word, TO_LATIN);
  return hasCyrillic(latin) ? cyrillic : latin;
}

function fold(text) {
  // Beside Russian words a capital B or H is a look-alike, while a small b is more likely «б».
  const unmixed = hasCyrillic(text)
    ? text.replace(/(?<![A-Za-z])[BH](?![A-Za-z])/g, (letter) => asCyrillic(letter.toLowerCase()))
    : text;
  return unmixed
    .replace(/[№#]/g, ' ')
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .toLowerCase()
    .replace(GLUED_ENDING, 'й ')
    .replace(ACCENTED_LETTER, (letter) => ACCENTED[letter]);
}

function gapOf(signs) {
  if (signs === '' || signs === ' ') return signs;
  if (/[/\\⁄]/.test(signs)) return '/';
  if (/[,;(\n]/.test(signs)) return ',';
  return /[\p{Pd}−]/u.test(signs) ? '-' : ' ';
}

function joinsPrevious(previous, text, gap) {
  if (!previous || gap === ',') return false;
  if (!previous.isNumber) {
    if (!CONTRACTIONS.has(`${previous.text}-${text}`)) return false;
    if (gap === ' ' && previous.text !== 'ж' && text.length === 1 && text !== 'т') return false;
    previous.text += text;
    return true;
  }
  if (previous.ending || gap === '/') return false;
  const couldBeLetter = LETTER_ENDING.test(text);
  if (couldBeLetter ? gap === ' ' : !ORDINAL_ENDING.test(text)) return false;
  if (gap === ' ' && text === 'st') return false;
  // «5 Я. Фабрициуса» is not house 5Я.
  previous.ending = gap === ' ' && text === 'я' ? 'ая' : text;
  previous.isOrdinal = !couldBeLetter;
  return true;
}

export function tokenize(text) {
  const tokens = [];
  for (const [, signs, body] of fold(text).matchAll(TOKEN)) {
    const gap = tokens.length === 0 ? ',' : gapOf(signs);
    if (body[0] <= '9') tokens.push(numberToken(body.replace(/^0+(?=\d)/, ''), gap));
    else {
      const word = inOneAlphabet(body);
      if (!joinsPrevious(tokens.at(-1), word, gap)) tokens.push(wordToken(word, gap));
    }
  }
  return tokens;
}
