const LONGEST_LABEL = 44;

const SHORT_FORMS = new Map([
  ['улица', 'ул.'],
  ['проспект', 'просп.'],
  ['переулок', 'пер.'],
  ['набережная', 'наб.'],
  ['площадь', 'пл.'],
  ['бульвар', 'бул.'],
  ['шоссе', 'ш.'],
]);

/** The name to print, or undefined if there is none that is short enough for a map. */
export const labelOf = (tags) =>
  [tags.name, tags.short_name].find((name) => name && name.length <= LONGEST_LABEL);

/** Only a lower-case word is the street's type: «Набережная улица» keeps its name. */
export const shortStreetName = (name) =>
  name.replace(/\S+/g, (word) => SHORT_FORMS.get(word) ?? word);
