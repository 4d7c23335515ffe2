import { countTypos } from '../text/editDistance.js';

const HEAD_LENGTH = 4;
const MAX_TYPOS = 2;

/** The set of a word's first `count` letters, as bits. */
function lettersOf(word, count = word.length) {
  let letters = 0;
  for (let i = Math.min(count, word.length) - 1; i >= 0; i--)
    letters |= 1 << (word.charCodeAt(i) & 31);
  return letters;
}

function hasMoreBitsThan(bits, max) {
  const rest = bits & (bits - 1);
  return (max === 1 ? rest : rest & (rest - 1)) !== 0;
}

/** Finds words, known by their indexes in `words`, by their beginning or despite typos. */
export class WordList {
  #ids;
  #sorted;
  #letters;
  #heads;

  constructor(words) {
    this.#ids = words
      .map((_, id) => id)
      .sort((a, b) => (words[a] < words[b] ? -1 : +(words[a] > words[b])));
    this.#sorted = this.#ids.map((id) => words[id]);
    this.#letters = Int32Array.from(this.#sorted, (word) => lettersOf(word));
    this.#heads = Int32Array.from(this.#sorted, (word) => lettersOf(word, HEAD_LENGTH + MAX_TYPOS));
  }

  #firstFrom(text) {
    let [low, high] = [0, this.#sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.#sorted[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  idsOf(word) {
    const ids = [];
    for (let i = this.#firstFrom(word); this.#sorted[i] === word; i++) ids.push(this.#ids[i]);
    return ids;
  }

  hasPrefix(prefix) {
    return this.#sorted[this.#firstFrom(prefix)]?.startsWith(prefix) === true;
  }

  /** Calls `visit(id, word)`. */
  forEachWithPrefix(prefix, visit) {
    for (let i = this.#firstFrom(prefix); this.#sorted[i]?.startsWith(prefix); i++) {
      visit(this.#ids[i], this.#sorted[i]);
    }
  }

  /** Calls `visit(id, word, { whole, prefix })` for words that begin within `max` typos of `typed`. */
  forEachSimilar(typed, max, visit) {
    const [typedLetters, typedHead] = [lettersOf(typed), lettersOf(typed, HEAD_LENGTH)];
    const [letters, heads, words] = [this.#letters, this.#heads, this.#sorted];
    for (let i = 0; i < letters.length; i++) {
      // A typo brings in one foreign letter at most, which rules out nearly every word at once.
      if (hasMoreBitsThan(typedLetters & ~letters[i], max)) continue;
      if (hasMoreBitsThan(typedHead & ~heads[i], max) || words[i].length < typed.length - max)
        continue;
      const typos = countTypos(typed, words[i], max);
      if (typos) visit(this.#ids[i], this.#sorted[i], typos);
    }
  }
}
