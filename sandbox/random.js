import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random choices that repeat for the same seed. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const int = (min, max) => uniformInt(generator, min, max);
  return {
    int,
    between: (min, max) => min + (max - min) * uniformFloat64(generator),
    chance: (probability) => uniformFloat64(generator) < probability,
    pick: (choices) => choices[int(0, choices.length - 1)],
  };
}
