// The words of the town's names, and what it costs to read a typed word as each of them.
import { baseFormsOf, otherGendersOf } from '../text/inflection.js';
import { TERM_WORDS, termOf } from '../text/lexicon.js';
import { ROLE } from '../text/names.js';
import { soundOf, soundsOf } from '../text/sound.js';
import { asCyrillic, hasLatin } from '../text/tokens.js';
import { COST } from './costs.js';
import { WordList } from './WordList.js';

const MIN_LENGTH = { oneTypo: 3, typoInPrefix: 4, twoTypos: 7, misspeltTerm: 4 };
const MAX_WORD_LENGTH = 32;
const COST_PER_UNTYPED_LETTER = 0.002;

const termWords = new WordList(TERM_WORDS);
const termSounds = new WordList(TERM_WORDS.map(soundOf));

const sortedLetters = (word) => [...word].sort().join('');

/** A dropped letter or two swapped ones are likelier than any one wrong letter. */
function typoCost(typed, word, typos) {
  if (typos > 1) return COST.typo + COST.secondTypo;
  return typed.length < word.length || sortedLetters(typed) === sortedLetters(word)
    ? COST.slip
    : COST.typo;
}

export class Vocabulary {
  #ids;
  #spellings;
  #sounds;
  #isStreetKey;

  constructor({ words, sounds, entries }) {
    this.words = words;
    this.#ids = new Map(words.map((word, id) => [word, id]));
    this.#spellings = new WordList(words);
    this.#sounds = new WordList(sounds);
    this.#isStreetKey = new Uint8Array(words.length);
    for (const { names, kind } of entries) {
      if (kind === 'place') continue;
      for (const name of names) this.#isStreetKey[name.words[name.roles.indexOf(ROLE.key)]] = 1;
    }
  }

  has(word) {
    return this.#ids.has(word);
  }

  /** Has the word as it stands or, for a Latin one, transliterated. */
  knows(word) {
    return this.has(word) || (hasLatin(word) && this.#sounds.has(soundOf(word)));
  }

  hasPrefix(text) {
    return this.#spellings.hasPrefix(text);
  }

  beginsTerm(text) {
    return hasLatin(text) ? termSounds.hasPrefix(soundOf(text)) : termWords.hasPrefix(text);
  }

  /** The term that a word is, also when misspelt: «корпсу», «улциа». */
  termOf(word) {
    const term = termOf(word);
    if (term || word.length < MIN_LENGTH.misspeltTerm || this.hasPrefix(word)) return term;
    if (hasLatin(word) && !hasLatin(asCyrillic(word)) && termOf(asCyrillic(word)))
      return termOf(asCyrillic(word));
    let found;
    const [list, typed] = hasLatin(word) ? [termSounds, soundOf(word)] : [termWords, word];
    list.forEachSimilar(typed, 1, (id, other, { whole }) => {
      if (whole <= 1 && other.length > MIN_LENGTH.misspeltTerm) found ??= termOf(TERM_WORDS[id]);
    });
    return found;
  }

  /** A Map from the id of each word that `token` may be to the cost of that. */
  match(token, { isLast, followsPreposition, allowsTypos }) {
    const matches = new Map();
    const add = (id, cost) => {
      if (id !== undefined && !(matches.get(id) <= cost)) matches.set(id, cost);
    };
    const { text, term } = token;
    if (text.length > MAX_WORD_LENGTH) return matches;
    const ownId = this.#ids.get(text);
    add(ownId, 0);
    if (token.isNumber) return matches;
    for (const word of term?.means ?? []) add(this.#ids.get(word), 0);

    const sounds = hasLatin(text) || allowsTypos ? soundsOf(text) : [];
    let namesStreet = this.#isStreetKey[ownId] === 1;
    const byEar = hasLatin(text) ? COST.transliterated : COST.byEar;
    sounds.forEach((sound, habit) =>
      this.#sounds.forEachWithPrefix(sound, (id, other) => {
        if (other !== sound) return;
        add(id, byEar * (habit + 1) + (namesStreet ? COST.besideExactName : 0));
        namesStreet ||= hasLatin(text) && this.#isStreetKey[id] === 1;
      }),
    );

    // Once a word names a street as it stands, a looser reading of it is a different street.
    const loosely = namesStreet ? COST.besideExactName : 0;
    const partly =
      text.length === 1 && !isLast ? COST.initial : isLast ? COST.unfinished : COST.shortened;
    const addLonger = (extra) => (id, word) =>
      add(id, partly + loosely + extra + COST_PER_UNTYPED_LETTER * word.length);
    this.#spellings.forEachWithPrefix(text, addLonger(0));
    const inflected = followsPreposition ? 0 : COST.inflected + loosely;
    for (const form of baseFormsOf(text)) add(this.#ids.get(form), inflected);
    if (hasLatin(text)) {
      add(this.#ids.get(asCyrillic(text)), COST.transliterated);
      for (const sound of sounds)
        if (sound) this.#sounds.forEachWithPrefix(sound, addLonger(byEar));
    }
    if (allowsTypos || (matches.size === 0 && !term)) this.#addTypos(text, isLast, add);
    return matches;
  }

  #addTypos(text, isLast, add) {
    for (const form of otherGendersOf(text)) add(this.#ids.get(form), COST.otherGender);
    const addSimilar = (list, typed, extra) => {
      if (typed.length < MIN_LENGTH.oneTypo) return;
      const max = text.length >= MIN_LENGTH.twoTypos ? 2 : 1;
      const mayBeUnfinished = isLast && typed.length >= MIN_LENGTH.typoInPrefix;
      list.forEachSimilar(typed, max, (id, word, { whole, prefix }) => {
        if (whole === 0) add(id, COST.byEar + COST.besideExactName * this.has(text));
        else if (whole <= max && word.length > 3) add(id, typoCost(typed, word, whole) + extra);
        if (mayBeUnfinished && prefix <= 1) add(id, COST.typo + COST.unfinished + extra);
      });
    };
    addSimilar(this.#spellings, text, 0);
    addSimilar(this.#sounds, soundOf(text), hasLatin(text) ? COST.transliterated : COST.unfinished);
  }
}
