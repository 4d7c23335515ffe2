import { countTypos } from '../text/editDistance.js';

function lettersOf(word) {
  let letters = 0;
  for (let i = 0; i < word.length; i++) letters |= 1 << (word.charCodeAt(i) & 31);
  return letters;
}

/** Finds words, known by their indexes in `words`, by their beginning or despite typos. */
export class WordList {
  #ids;
  #sorted;
  #letters;

  constructor(words) {
    this.#ids = words
      .map((_, id) => id)
      .sort((a, b) => (words[a] < words[b] ? -1 : +(words[a] > words[b])));
    this.#sorted = this.#ids.map((id) => words[id]);
    this.#letters = Int32Array.from(this.#sorted, lettersOf);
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
    const typedLetters = lettersOf(typed);
    const letters = this.#letters;
    for (let i = 0; i < letters.length; i++) {
      // A typo brings in one foreign letter at most, which rules out nearly every word at once.
      let foreign = typedLetters & ~letters[i];
      foreign &= foreign - 1;
      if (max > 1) foreign &= foreign - 1;
      if (foreign !== 0 || this.#sorted[i].length < typed.length - max) continue;
      const typos = countTypos(typed, this.#sorted[i], max);
      if (typos) visit(this.#ids[i], this.#sorted[i], typos);
    }
  }
}
