// A name is a list of words, each with a role that says how much it matters if left out.
import { SETTLEMENT_TYPE_WORDS, STREET_TYPE_WORDS, hasRole, withTerm } from './lexicon.js';

export const ROLE = {
  key: 0, // the surname, or the only word
  leading: 1, // a first name or a rank before the key
  qualifier: 2, // «Большая», «Малый», a number: without it the street is another street
  type: 3, // «улица», «деревня»
  minor: 4, // a preposition or an initial
  part: 5, // any word of a place's name
  kind: 6, // an everyday word for the kind of place
  kindExtra: 7, // only ever said with such a word: «детский» in «детский сад»
};

const QUALIFIER = /^(больш|мал|верхн|нижн|нов|стар|средн)(ая|яя|ой|ый|ий|ое|ее|ие|ые|о|е)$/;
const TYPE_WORDS = [...STREET_TYPE_WORDS, ...SETTLEMENT_TYPE_WORDS];

const isMinor = (token) =>
  !token.isNumber &&
  (token.text.length === 1 || hasRole(token, 'preposition') || token.term?.means[0] === 'имени');

/** The full type word that a token is, or abbreviates. */
function typeOf({ text, term }) {
  const type = term?.means.find((word) => TYPE_WORDS.includes(word));
  return type && text.length > 1 && (text === type || text.length <= 4) ? type : null;
}

export function streetWords(bareTokens) {
  const tokens = bareTokens.map(withTerm);
  const types = tokens.map(typeOf);
  const type = tokens.length > 1 && TYPE_WORDS.find((word) => types.includes(word));
  const words = tokens.map((token, index) => {
    if (type && index === types.indexOf(type)) return { text: type, role: ROLE.type };
    if (token.isNumber || QUALIFIER.test(token.text))
      return { text: token.text, role: ROLE.qualifier };
    return { text: token.text, role: isMinor(token) ? ROLE.minor : ROLE.leading };
  });
  const key =
    words.findLast(({ role }) => role === ROLE.leading) ??
    words.findLast(({ role, text }) => role === ROLE.qualifier && !/\d/.test(text)) ??
    words.find(({ role }) => role === ROLE.type) ??
    words.at(-1);
  if (key) key.role = ROLE.key;
  return words;
}

export function placeWords(bareTokens) {
  const tokens = bareTokens.map(withTerm);
  const isSecondary = (token) => isMinor(token) || typeOf(token) === 'улица';
  const hasOthers = !tokens.every(isSecondary);
  return tokens.map((token) => ({
    text: token.text,
    role: hasOthers && isSecondary(token) ? ROLE.minor : ROLE.part,
  }));
}
