const MAX_LENGTH = 62;

let beforeLast = new Uint8Array(MAX_LENGTH + 2);
let last = new Uint8Array(MAX_LENGTH + 2);
let row = new Uint8Array(MAX_LENGTH + 2);

/**
 * The typos that turn `word` into `typed`: `whole` for all of it, `prefix` for its best beginning.
 * Two swapped letters are one typo, which Levenshtein libraries count as two. Null beyond `max`.
 */
export function countTypos(typed, word, max) {
  const width = Math.min(word.length, typed.length + max, MAX_LENGTH);
  for (let j = 0; j <= width; j++) row[j] = j;
  let prefix = 0;
  for (let i = 1; i <= typed.length; i++) {
    const spare = beforeLast;
    beforeLast = last;
    last = row;
    row = spare;
    row[0] = prefix = i;
    const letter = typed.charCodeAt(i - 1);
    for (let j = 1; j <= width; j++) {
      const other = word.charCodeAt(j - 1);
      let typos = Math.min(last[j] + 1, row[j - 1] + 1, last[j - 1] + (letter === other ? 0 : 1));
      if (letter === word.charCodeAt(j - 2) && other === typed.charCodeAt(i - 2)) {
        typos = Math.min(typos, beforeLast[j - 2] + 1);
      }
      row[j] = typos;
      if (typos < prefix) prefix = typos;
    }
    if (prefix > max) return null;
  }
  return { prefix, whole: width === word.length ? row[width] : max + 1 };
}
