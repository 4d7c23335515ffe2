// Russian endings, only as far as addresses need them: «на Советской», «до вокзала».

// An ending in a name, and what the other cases make of it.
const CASES = [
  ['ая', 'ой ую ей'],
  ['яя', 'ей юю'],
  ['ья', 'ьей ью'],
  ['ий', 'ого ому ом им его ему ем ьего ьем'],
  ['ый', 'ого ому ом ым'],
  ['ой', 'ого ому ом ым'],
  ['ое', 'ого ому ом ым им'],
  ['ее', 'его ему ем'],
  ['ок', 'ка ке ку'],
  ['а', 'е у ы и ой'],
  ['я', 'е ю и ей'],
  ['ь', 'я ю е и'],
  ['й', 'я ю е'],
  ['ы', 'ах'],
  ['и', 'ах ей'],
  ['', 'а у е ом'],
].flatMap(([ending, forms]) => forms.split(' ').map((form) => [form, ending]));

const ADJECTIVE_ENDING = /(ая|яя|ий|ый|ой|ое|ого)$/;
const ADJECTIVE_ENDINGS = ['ая', 'яя', 'ий', 'ый', 'ой', 'ое', 'ого'];
const MIN_STEM = 3;

/** The words that `typed` could be a case of. Most are no words at all. */
export const baseFormsOf = (typed) =>
  CASES.filter(([form]) => typed.endsWith(form) && typed.length - form.length >= MIN_STEM).map(
    ([form, ending]) => typed.slice(0, -form.length) + ending,
  );

/** A surname as a street's name has it, for «Lenin street» and «Gorky street». */
export const genitiveOf = (surname) =>
  surname.replace(/(ой|ий|ый|и)$|$/, (ending) => (ending ? 'ого' : 'а'));

/** An adjective with its other endings: «Горький» for «Горького». */
export function otherGendersOf(typed) {
  const stem = typed.replace(ADJECTIVE_ENDING, '');
  if (stem === typed || stem.length < MIN_STEM) return [];
  return ADJECTIVE_ENDINGS.map((ending) => stem + ending);
}
