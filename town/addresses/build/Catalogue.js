// Everything that can be found by name. An entry is one name, however many things bear it:
//
//   kind     'street', 'settlement' or 'place'
//   names    [{ words, roles }], with words as indexes into the vocabulary
//   prior    what it adds to a match's cost: less for the well known
//   spots    where it is: a street's stretch in each settlement, each shop of a chain
//   houses   spots too, sorted by number
//
// A spot is { label, detail, lat, lon, isInTown, within }, where `within` lists the ids of the entries
// that a rider may add to tell it from its twins: its settlement, district and, for a place, street.
import { SETTLEMENT_TYPE_WORDS } from '../text/lexicon.js';
import { ROLE, placeWords, streetWords } from '../text/names.js';
import { withDigits } from '../text/numberWords.js';
import { tokenize } from '../text/tokens.js';

const MAX_NAME_WORDS = 24;
// «деревня Черёха» is Черёха, but «СНТ Черёха» is somewhere else.
const IMPLIED_TYPES = SETTLEMENT_TYPE_WORDS.filter((word) => word !== 'снт');

function identityOf(name) {
  const words = streetWords(tokenize(name));
  const type = words.find(({ role }) => role === ROLE.type)?.text;
  const rest = words.filter(({ role }) => role !== ROLE.type).map(({ text }) => text);
  return [IMPLIED_TYPES.includes(type) ? '' : type, ...rest].join(' ');
}

function spellingsOf(name) {
  const tokens = tokenize(name).slice(0, MAX_NAME_WORDS);
  return tokens.length === 0 ? [] : [tokens, withDigits(tokens)].filter(Boolean);
}

export class Catalogue {
  entries = [];
  #byIdentity = new Map();
  #identities = new Map();

  #entry(identity, kind) {
    if (!this.#byIdentity.has(identity)) {
      const entry = {
        id: this.entries.length,
        kind,
        names: new Map(),
        prior: 0,
        spots: [],
        houses: [],
      };
      this.#byIdentity.set(identity, entry);
      this.entries.push(entry);
    }
    return this.#byIdentity.get(identity);
  }

  #identify(name) {
    if (!this.#identities.has(name)) this.#identities.set(name, identityOf(name));
    return this.#identities.get(name);
  }

  /** The entry of a street or a settlement: houses are numbered in both alike. */
  street(names, kind = 'street') {
    const entry = this.#entry(this.#identify(names[0]), kind);
    if (kind === 'settlement') entry.kind = kind;
    for (const name of names) {
      if (!entry.names.has(name)) entry.names.set(name, spellingsOf(name).map(streetWords));
    }
    return entry;
  }

  hasStreet(name) {
    return this.#byIdentity.has(this.#identify(name));
  }

  place(names, { title, words, extraWords }) {
    const entry = this.#entry(`${title}:${this.#identify(names[0])}`, 'place');
    for (const name of names) {
      if (entry.names.has(name)) continue;
      const spellings = spellingsOf(name).map((tokens) => {
        const own = placeWords(tokens);
        for (const word of own) if (words.includes(word.text)) word.role = ROLE.kind;
        const added = (texts, role) =>
          texts
            .filter((text) => !own.some((word) => word.text === text))
            .map((text) => ({ text, role }));
        return { own, added: [...added(words, ROLE.kind), ...added(extraWords, ROLE.kindExtra)] };
      });
      entry.names.set(name, spellings);
    }
    return entry;
  }

  /** Gives { entries, words } as plain data. */
  finish() {
    const spellingsIn = (entry) =>
      [...entry.names.values()].flatMap((spellings, index) =>
        spellings.map((spelling) => ({
          all: spelling.own ? [...spelling.own, ...spelling.added] : spelling,
          ownCount: (spelling.own ?? spelling).length,
          isMain: index === 0,
        })),
      );
    const spellings = this.entries.map(spellingsIn);
    const words = [
      ...new Set(spellings.flat().flatMap(({ all }) => all.map(({ text }) => text))),
    ].sort();
    const ids = new Map(words.map((word, id) => [word, id]));
    const entries = this.entries.map((entry) => ({
      ...entry,
      names: spellings[entry.id].map(({ all, ownCount, isMain }) => ({
        words: all.map(({ text }) => ids.get(text)),
        roles: all.map(({ role }) => role),
        ownCount,
        isMain,
      })),
    }));
    return { entries, words };
  }
}
