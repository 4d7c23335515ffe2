import { LRUCache } from 'lru-cache';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { refuse } from '../Refusal.js';
import { SECOND } from '../time.js';
import { sessionsByIds } from './queries.js';

const REMEMBERED_TOKENS = 20_000;

function bearerToken(headers) {
  const [, token] =
    /^Bearer +(\S+)$/i.exec(headers.authorization ?? '') ??
    /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '') ??
    [];
  return token;
}

/** The claims of a token that we signed, or null. Expiry is the caller's to check. */
export function readSigned({ jwt }, token) {
  try {
    return jwt.verify(token);
  } catch {
    return null;
  }
}

const nextLookups = new WeakMap();

async function lookUpSoon(db, ids) {
  await nextTurn();
  nextLookups.delete(db);
  return new Set((await db.all(sessionsByIds, { ids })).map(({ id }) => id));
}

/** Requests that arrive together share one query. It starts after them all, so it is never stale. */
export async function sessionIsLive({ db }, { id }) {
  if (!nextLookups.has(db)) {
    const ids = [];
    nextLookups.set(db, { ids, live: lookUpSoon(db, ids) });
  }
  const { ids, live } = nextLookups.get(db);
  ids.push(id);
  return (await live).has(id);
}

/** Gives a function from a request's headers to its `{ id, userId, expiresAt }`. */
export function createAuthenticator(ctx) {
  const verified = new LRUCache({ max: REMEMBERED_TOKENS });

  function verify(token) {
    const claims = readSigned(ctx, token);
    if (!claims?.sid) refuse('unauthorized');
    const session = { id: claims.sid, userId: claims.sub, expiresAt: claims.exp * SECOND };
    verified.set(token, session);
    return session;
  }

  // Only the signature is remembered. Asking the database ends a session at once on every server.
  return async (headers) => {
    const token = bearerToken(headers);
    const session = verified.get(token) ?? verify(token);
    if (ctx.now() >= session.expiresAt || !(await sessionIsLive(ctx, session)))
      refuse('unauthorized');
    return session;
  };
}
