import { sql } from 'kysely';

/** Narrows a query to the newest `size` rows before `p.before`, and one more to see if more follow. */
export const newestFirst = (query, p, size) =>
  query
    .where('seq', '<', p.before)
    .orderBy('seq', 'desc')
    .limit(sql.lit(size + 1));

export async function readPage(reader, query, { cursor, ...values }, size) {
  const found = await reader.all(query, { ...values, before: cursor || Number.MAX_SAFE_INTEGER });
  const rows = found.slice(0, size);
  return { rows, nextCursor: found.length > size ? String(rows.at(-1).seq) : null };
}
