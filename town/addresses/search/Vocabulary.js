// The words of the town's names, and what it costs to read a typed word as each of them.
import { baseFormsOf, genitiveOf, otherGendersOf } from '../text/inflection.js';
import { TERM_WORDS, termOf } from '../text/lexicon.js';
import { ROLE } from '../text/names.js';
import { soundOf, soundsOf, spelledOut } from '../text/sound.js';
import { asCyrillic, hasLatin } from '../text/tokens.js';
import { COST } from './costs.js';
import { WordList } from './WordList.js';

const MIN_LENGTH = { oneTypo: 3, typoInPrefix: 4, twoTypos: 7, misspeltTerm: 4, surname: 4 };
const MAX_WORD_LENGTH = 32;
const COST_PER_LETTER = 0.002;

const termWords = new WordList(TERM_WORDS);
const termSounds = new WordList(TERM_WORDS.map(soundOf));

const unstressed = (word) => word.replace(/о/g, 'а').replace(/[ея]/g, 'и');
const sortedLetters = (word) => [...word].sort().join('');

/** A dropped letter or two swapped ones are likelier than any one wrong letter. */
function typoCost(typed, word, typos) {
  if (unstressed(typed) === unstressed(word)) return COST.byEar;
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
    return this.has(word) || (hasLatin(word) && this.#sounds.idsOf(soundOf(word)).length > 0);
  }

  namesStreet(word) {
    return this.#isStreetKey[this.#ids.get(word)] === 1;
  }

  hasPrefix(text) {
    return this.#spellings.hasPrefix(text);
  }

  beginsTerm(text) {
    return hasLatin(text) ? termSounds.hasPrefix(soundOf(text)) : termWords.hasPrefix(text);
  }

  /** The term that an unknown word is a misspelling of: «корпус» for «корпсу». */
  correctTerm(word) {
    if (word.length < MIN_LENGTH.misspeltTerm || termOf(word) || this.knows(word)) return null;
    if (termOf(asCyrillic(word))) return asCyrillic(word);
    let found = null;
    const [list, typed] = hasLatin(word) ? [termSounds, soundOf(word)] : [termWords, word];
    list.forEachSimilar(typed, 1, (id, other, { whole }) => {
      if (whole <= 1 && TERM_WORDS[id].length > MIN_LENGTH.misspeltTerm) found ??= TERM_WORDS[id];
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
    add(this.#ids.get(text), 0);
    if (token.isNumber) return matches;
    for (const word of term?.means ?? []) add(this.#ids.get(word), 0);

    const namesStreet = hasLatin(text)
      ? this.#addTransliterations(text, add)
      : this.namesStreet(text);
    // Once a word names a street as it stands, a looser reading of it is a different street.
    const addLoosely = (id, cost) => add(id, cost + (namesStreet ? COST.besideExactName : 0));
    const isScrap = token.isPiece && text.length === 2 && !isLast && !term;
    if (!isScrap) this.#addLongerWords(text, isLast, addLoosely);
    const russian = hasLatin(text) ? spelledOut(text) : text;
    const idsOf = (form) =>
      hasLatin(text) ? this.#sounds.idsOf(soundOf(form)) : [this.#ids.get(form)];
    for (const id of baseFormsOf(russian).flatMap(idsOf)) {
      if (followsPreposition) add(id, 0);
      else addLoosely(id, COST.inflected);
    }
    if (text.length >= MIN_LENGTH.surname) {
      for (const id of idsOf(genitiveOf(russian))) addLoosely(id, COST.inflected);
    }
    if (allowsTypos || (matches.size === 0 && !term)) this.#addTypos(text, isLast, add);
    return matches;
  }

  /** Says whether the word names a street. */
  #addTransliterations(text, add) {
    let namesStreet = false;
    soundsOf(text).forEach((sound, habit) => {
      const cost = COST.transliterated * (habit + 1) + (namesStreet ? COST.besideExactName : 0);
      for (const id of this.#sounds.idsOf(sound)) {
        add(id, cost);
        namesStreet ||= this.#isStreetKey[id] === 1;
      }
    });
    add(this.#ids.get(asCyrillic(text)), COST.transliterated);
    return namesStreet;
  }

  #addLongerWords(text, isLast, add) {
    const shortened = text.length === 1 ? COST.initial : COST.shortened;
    const visit = (extra) => (id, word) =>
      add(id, (isLast ? COST.unfinished : shortened) + extra + COST_PER_LETTER * word.length);
    this.#spellings.forEachWithPrefix(text, visit(0));
    for (const sound of hasLatin(text) ? soundsOf(text) : []) {
      this.#sounds.forEachWithPrefix(sound, visit(COST.transliterated));
    }
  }

  #addTypos(text, isLast, add) {
    for (const form of otherGendersOf(text)) add(this.#ids.get(form), COST.otherGender);

    const addSimilar = (list, typed, extra) => {
      if (typed.length < MIN_LENGTH.oneTypo) return;
      const max = typed.length >= MIN_LENGTH.twoTypos ? 2 : 1;
      const mayBeUnfinished = isLast && typed.length >= MIN_LENGTH.typoInPrefix;
      list.forEachSimilar(typed, max, (id, word, { whole, prefix }) => {
        if (whole === 0) add(id, COST.byEar);
        else if (whole <= max && word.length > MIN_LENGTH.oneTypo)
          add(id, typoCost(typed, word, whole) + extra);
        if (mayBeUnfinished && prefix <= 1) add(id, COST.typo + COST.unfinished + extra);
      });
    };
    addSimilar(this.#spellings, text, 0);
    if (hasLatin(text)) addSimilar(this.#spellings, spelledOut(text), COST.transliterated);
    const byEar = hasLatin(text) ? COST.transliterated : COST.unfinished;
    for (const sound of soundsOf(text)) addSimilar(this.#sounds, sound, byEar);
  }
}
