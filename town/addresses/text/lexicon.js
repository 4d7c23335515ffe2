// The words of an address that are not names. A term has `roles`, since «д» is both «дом» and
// «деревня», and `means`, the full words that it may stand for in a name.
import { soundOf, soundsOf } from './sound.js';
import { hasLatin } from './tokens.js';

// Each line is a full word and then its other spellings.
const STREET_TYPES = `
  улица ул улца улице улицу улицы street st str
  проспект пр прт пркт просп прос проспекте проспекта проспекту avenue ave av prospect
  переулок пер пк переул переулке переулка переулку lane ln
  проезд пр прд прзд проезде проезда проезду passage drive
  шоссе ш шос шсе highway hwy road
  бульвар бр бул булр бульв бульваре бульвара boulevard blvd
  набережная наб набер набережной набережную embankment emb
  площадь пл площ площади square sq
  тупик туп тупике
  аллея ал аллее аллею alley
  тракт тракте
  дорога дор дороге дорогу road
  линия лин линии линию line
  микрорайон мкр мкрн мкн мн микрорайоне микр
  квартал кв квл квартале`;

const SETTLEMENT_TYPES = `
  деревня д дер деревне деревню village
  село с селе
  поселок п пос пгт рп поселке
  хутор х хут
  станица стца
  снт днт днп сот ст садоводство
  территория тер`;

const SYNONYMS = `
  железнодорожный жд railway train
  вокзал station
  больница бца hospital
  родильный роддом
  перинатальный роддом
  святой св
  лет летия
  летия лет
  имени им`;

const MARKERS = {
  house: 'дом д дома доме дому здание зд номер n no house building',
  plot: 'владение вл влд двлд домовладение участок уч',
  block: 'корпус корп кор к корпусе корпуса крп блок block korp',
  building: 'строение стр с строен строении сооружение соор building bld bldg str',
  letter: 'литера литер лит буква литерой',
  slash: 'дробь',
  entrance:
    'подъезд подьезд подезд подъезду подъезда подъезде под подъ пд п парадная парадное парадной entrance',
  flat: `квартира кв квартиру офис оф комната комн ком помещение пом кабинет каб этаж эт домофон код
    apartment apt flat floor office of`,
  region: 'область обл край район рн рон волость округ поселение region district',
  republic: 'республика респ republic',
  town: 'город г гор городе city town',
  preposition: 'на в во к до по у от to at on',
  landmark: 'около возле рядом напротив near',
  filler: `россия рф российская федерация индекс адрес мне нам надо нужно хочу едем ехать поехали поедем
    отвезите отвези довезите такси пожалуйста имени им и угол городской муниципальный сельское russia the of`,
  // People add or drop these in front of a surname.
  title: `академика адмирала архитектора братьев генерала героя доктора капитана князя княгини комдива
    комиссара композитора конструктора космонавта лейтенанта летчика майора маршала партизана писателя
    полковника поэта профессора святого святой сержанта художника
    александра алексея анатолия андрея антона аркадия богдана бориса вадима валентина валерия василия
    веры виктора виталия владимира геннадия георгия германа григория дениса дмитрия евгения зои ивана
    игоря ильи карла кирилла клары константина лизы леонида льва максима марины марии михаила надежды
    никиты николая олега павла петра розы романа салавата семена сергея софьи степана тараса федора
    феликса фридриха юрия якова яна`,
};

const terms = new Map();
const wordsIn = (text) => text.trim().split(/\s+/);

function define(word, role, meaning) {
  if (!terms.has(word)) terms.set(word, { word, roles: new Set(), means: [] });
  const term = terms.get(word);
  term.roles.add(role);
  if (meaning && !term.means.includes(meaning)) term.means.push(meaning);
}

function defineLines(table, role) {
  const lines = table.trim().split('\n').map(wordsIn);
  for (const line of lines) for (const word of line) define(word, role, line[0]);
  return lines.map(([fullWord]) => fullWord);
}

/** In order of precedence: in «Набережная улица» the type is «улица». */
export const STREET_TYPE_WORDS = defineLines(STREET_TYPES, 'streetType');
export const SETTLEMENT_TYPE_WORDS = defineLines(SETTLEMENT_TYPES, 'settlementType');
defineLines(SYNONYMS, 'synonym');
for (const [role, words] of Object.entries(MARKERS)) {
  for (const word of wordsIn(words)) define(word, role);
}

const russianTerms = [...terms.values()].filter(({ word }) => !hasLatin(word));
const termsBySound = new Map(russianTerms.toReversed().map((term) => [soundOf(term.word), term]));

export const TERM_WORDS = [...terms.keys()];

export function termOf(word) {
  if (terms.has(word) || !hasLatin(word)) return terms.get(word);
  if (word === 'c') return terms.get('с');
  return termsBySound.get(soundsOf(word).find((sound) => termsBySound.has(sound)));
}

export const withTerm = (token) => ({ ...token, term: termOf(token.text) });

export const hasRole = (token, role) => token?.term?.roles.has(role) === true;

export const hasAnyRole = (token, roles) =>
  token?.term !== undefined && roles.some((role) => token.term.roles.has(role));
