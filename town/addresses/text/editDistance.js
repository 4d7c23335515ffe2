const MAX_TYPED_LENGTH = 40;

// The table of distances, reused between calls. Only the band around its diagonal is ever filled.
const WIDTH = MAX_TYPED_LENGTH + 8;
const table = new Uint8Array(WIDTH * WIDTH);
for (let i = 0; i < WIDTH; i++) table[i] = table[i * WIDTH] = i;

/**
 * The typos that turn `word` into `typed`: `whole` for all of it, `prefix` for its best beginning.
 * Two swapped letters are one typo, which Levenshtein libraries count as two. Null beyond `max`.
 */
export function countTypos(typed, word, max) {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  let prefix = 0;
  let typedBefore = -1;
  for (let i = 1; i <= typed.length; i++) {
    const letter = typed.charCodeAt(i - 1);
    const from = Math.max(1, i - max);
    const to = Math.min(word.length, i + max);
    const row = i * WIDTH;
    if (from > 1) table[row + from - 1] = max + 1;
    table[row + to + 1] = max + 1;
    prefix = i;
    for (let j = from; j <= to; j++) {
      const other = word.charCodeAt(j - 1);
      const above = row - WIDTH + j;
      let typos = table[above - 1];
      if (letter !== other) {
        typos = Math.min(typos, table[above], table[row + j - 1]) + 1;
        if (other === typedBefore && j > 1 && letter === word.charCodeAt(j - 2)) {
          typos = Math.min(typos, table[above - WIDTH - 2] + 1);
        }
      }
      table[row + j] = typos;
      if (typos < prefix) prefix = typos;
    }
    if (prefix > max) return null;
    typedBefore = letter;
  }
  const isInBand = Math.abs(word.length - typed.length) <= max;
  return { prefix, whole: isInBand ? table[typed.length * WIDTH + word.length] : max + 1 };
}
