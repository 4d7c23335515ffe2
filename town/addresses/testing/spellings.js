// Spells an address as people type it. It shares no table with the search, so that it can catch
// what the search's own tables lack.
import * as faults from './faults.js';

const TYPES = {
  улица: ['ул.', 'ул', 'street'],
  проспект: ['пр.', 'пр-т', 'просп.', 'пр-кт', 'avenue'],
  переулок: ['пер.', 'пер', 'lane'],
  проезд: ['пр.', 'пр-д', 'proezd'],
  шоссе: ['ш.', 'ш', 'highway'],
  бульвар: ['б-р', 'бул.', 'бульв.', 'boulevard'],
  площадь: ['пл.', 'пл', 'square'],
  набережная: ['наб.', 'наб', 'embankment'],
};
const ORDINALS = ['', 'перв', 'втор', 'треть', 'четвёрт', 'пят'];

const join = (...parts) => parts.filter(Boolean).join(' ');

function partsOf(street) {
  const words = street.split(' ');
  const type = Object.keys(TYPES).find((word) => words.includes(word)) ?? '';
  const name = words.filter((word) => word !== type).join(' ') || type;
  const isPerson =
    words[0] === type && /^[А-ЯЁ][а-яё]+[аяы] [А-ЯЁ][а-яё]+(ова|ева|ина|ого)$/.test(name);
  return { type, name, surname: isPerson ? words.at(-1) : name };
}

function respelt(number, { pick }) {
  return number
    .replace(
      /(?<=\d)([А-Яа-я])(?![а-я\d])/,
      (letter) => pick(['', ' ', '-', ' литера ', ' лит. ']) + pick([letter, letter.toLowerCase()]),
    )
    .replace(/ ?к(?=\d)/, () =>
      pick(['к', ' к ', ' корпус ', ' корп. ', ', корп.', ' к.', ' кор ']),
    )
    .replace(/ ?(с|стр\.)(?=\d)/, () => pick(['с', ' стр. ', ' строение ', ', стр.', ' с ', 'стр']))
    .replace(/^вл/, () => pick(['вл. ', 'владение ']))
    .replace(/^уч/, () => pick(['уч. ', 'участок ']))
    .replace(/\//g, () => pick(['/', ' / ', '\\', ' дробь ']));
}

function dictated(street, number) {
  const ordinal = (whole, digit, ending) => {
    if (digit === '3') return { я: 'третья', й: 'третий', е: 'третье' }[ending];
    return ORDINALS[digit] + { я: 'ая', й: digit === '2' ? 'ой' : 'ый', е: 'ое' }[ending];
  };
  const spoken = number
    .replace(/\//g, ' дробь ')
    .replace(/ к(?=\d)/, ' корпус ')
    .replace(/ с(?=\d)/, ' строение ')
    .replace(/\d+/g, (digits) => ` ${faults.inWords(Number(digits))} `);
  return `${street.replace(/^([1-5])-([яйе])/, ordinal)} дом ${spoken}`.toLowerCase();
}

const inflected = (street) =>
  street
    .replace(/ая(?= |$)/g, 'ой')
    .replace(/(ый|(?<=к)ий)(?= |$)/g, 'ом')
    .replace(/улица/, 'улице')
    .replace(/(проспект|проезд|бульвар)/, '$1е')
    .replace(/переулок/, 'переулке');

// Each form gets the address's parts. `drops` says what it leaves out, and so which other addresses
// it spells just as well.
const form = (spell, drops = null) => ({ spell, drops });
const plain = (a) => join(a.street, a.number);
const bare = (a) => join(a.name, a.number);
const postal = (a, { pick }) =>
  pick([
    `123456, Россия, Северная обл., г. ${a.town}, ${a.short} ${a.name}, д. ${a.number}, кв. 12`,
    `Россия, ${a.town}, ${a.street}, ${a.number}, 123456`,
    `${a.street}, дом ${a.number}, квартира 7, ${a.town}, Северная область`,
    `обл. Северная, г ${a.town}, ${a.name} ${a.short}, д ${a.number}, оф. 3`,
  ]);
const everyday = (a, random) =>
  random.pick([
    plain(a),
    join(a.short, a.name, respelt(a.number, random)),
    `${a.street}, д. ${a.number}`,
  ]);

export const FORMS = {
  'as in the data': form((a) => `${a.street}, ${a.number}`),
  'no street type': form(bare, 'type'),
  'short street type': form((a, { pick }) =>
    pick([join(a.short, a.name, a.number), join(a.name, a.short, a.number)]),
  ),
  'street type moved': form((a) =>
    a.street.startsWith(a.type) ? join(a.name, a.type, a.number) : join(a.type, a.name, a.number),
  ),
  'number first': form((a, { pick }) => join(a.number + pick(['', ',']), a.street)),
  'surname alone': form((a) => join(a.surname, a.number), 'first name'),
  'surname with an initial': form(
    (a, { pick }) =>
      a.surname === a.name
        ? bare(a)
        : join(a.name[0] + pick(['.', '. ', ' ']) + a.surname, a.number),
    'first name',
  ),
  'ordinal respelt': form((a, { pick }) =>
    join(
      a.street.replace(/(?<=\d)-([яйе])/, (_, end) =>
        pick(['', end, `-${{ я: 'ая', й: 'ый', е: 'ое' }[end]}`]),
      ),
      a.number,
    ),
  ),
  'number respelt': form((a, random) =>
    join(a.street, random.pick(['', 'д.', 'дом ', '№']) + respelt(a.number, random)),
  ),
  'postal address': form(postal),
  'flat or entrance': form(
    (a, { pick }) =>
      plain(a) +
      pick([
        '-112',
        ' кв 12',
        ', кв.5',
        ' подъезд 2',
        ', п. 2',
        ', 2 под',
        ' 3 подъезд кв 40',
        ' под.1 эт.4',
      ]),
  ),
  'in a sentence': form((a, { pick }) =>
    join(pick(['на', 'мне на', 'до']), inflected(a.street), a.number),
  ),
  dictated: form((a) => dictated(a.street, a.number)),
  'case and ё': form((a, { pick }) =>
    pick([plain(a).toUpperCase(), plain(a).toLowerCase()]).replace(/ё/gi, 'е'),
  ),
  'no spaces': form((a, { pick }) =>
    pick([plain(a), join(a.short, a.name, a.number)])
      .toLowerCase()
      .replace(/(?<!\d) | (?!\d)/g, ''),
  ),
  'odd spaces and signs': form(
    (a, { pick }) =>
      ` ${plain(a).replace(/ /g, () => pick(['  ', '\u00a0', ' ', '\t']))}${pick(['.', ' ', ',', '!'])}`,
  ),
  'Latin look-alikes': form((a, random) => faults.withLookAlikes(plain(a), random)),
  'a typo': form((a, random) => join(faults.withTypo(a.street, random), a.number)),
  'a typo and no type': form(
    (a, random) => join(faults.withTypo(a.name, random), a.number),
    'type',
  ),
  'spelt by ear': form((a) => join(faults.byEar(a.name), a.number), 'type'),
  'wrong layout': form((a, random) =>
    random.pick([faults.onWrongLayout, faults.lettersOnWrongLayout])(everyday(a, random)),
  ),
  transliterated: form((a, random) =>
    faults.transliterated(everyday(a, random), random.pick(faults.HABIT_NAMES)),
  ),
  English: form((a) =>
    join(
      faults.transliterated(a.name, 'everyday'),
      TYPES[a.type]?.at(-1),
      faults.transliterated(a.number, 'everyday'),
    ),
  ),
  'two faults': form((a, random) => {
    const first = random.pick([
      () => join(faults.withTypo(a.name, random), respelt(a.number, random)),
      () => join(a.number, a.surname),
      () => postal(a, random),
      () => `${bare(a)} кв 5`,
    ])();
    return random.pick([
      () => faults.lettersOnWrongLayout(first),
      () => faults.transliterated(first, random.pick(faults.HABIT_NAMES)),
      () => faults.withLookAlikes(first, random),
    ])();
  }, 'first name'),
};

/** `address` is { street, number, town }, and `random` has pick(list) and int(min, max). */
export function spell(formName, address, random) {
  const parts = partsOf(address.street);
  const short = random.pick(TYPES[parts.type]?.slice(0, -1) ?? ['']);
  return FORMS[formName].spell({ ...address, ...parts, short }, random);
}

/** What a form keeps of a label: two labels with the same gist are equally right. */
export function gistOf(formName, label) {
  const cut = label.lastIndexOf(', ');
  const { type, name, surname } = partsOf(label.slice(0, cut));
  const { drops } = FORMS[formName];
  const street = drops ? (drops === 'type' ? name : surname) : name + type;
  const number = label.slice(cut).replace(/A/g, 'А').replace(/E/g, 'Е');
  return `${street}${number}`.toLowerCase().replace(/ё/g, 'е').replace(/[\s-]/g, '');
}
