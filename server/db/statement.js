class Parameter {
  constructor(name) {
    this.name = name;
  }
}

const parameters = new Proxy({}, { get: (_, name) => new Parameter(name) });
let declared = 0;

/**
 * Declares a query that Kysely compiles once and the database prepares once.
 * `build(kysely, p, dialect)` uses `p.anyName` wherever a value will be given at run time.
 */
export const statement = (build) => ({ name: `s${++declared}`, build });

/** `{ a: p.a, b: p.b }`, for an insert or an update. */
export const columns = (p, names) => Object.fromEntries(names.map((name) => [name, p[name]]));

export const insertInto = (table, names) =>
  statement((db, p) => db.insertInto(table).values(columns(p, names)));

export const deleteBy = (table, column) =>
  statement((db, p) => db.deleteFrom(table).where(column, '=', p[column]));

/** Gives a function from a statement to its `{ name, text, bind(values) }`. */
export function createCompiler(kysely, dialect) {
  const compiled = new WeakMap();

  function compile({ name, build }) {
    const { sql: text, parameters: slots } = build(kysely, parameters, dialect).compile();
    const bind = (values) =>
      slots.map((slot) => (slot instanceof Parameter ? (values[slot.name] ?? null) : slot));
    return { name, text, bind };
  }

  return (query) => compiled.get(query) ?? compiled.set(query, compile(query)).get(query);
}
