import { readSigned } from '../accounts/authenticate.js';
import { digest } from '../secrets.js';
import { MINUTE } from '../time.js';

const HOLDS_MS = 2 * MINUTE;

const coordinates = (points) => points.map(({ lat, lon }) => [lat, lon]);

/** Names a trip or an edit by what its route depends on. */
export const lockSubject = (points, ...rest) => digest(JSON.stringify([coordinates(points), rest]));

/** A lock carries what the price was worked out from, so any server honours it with nothing stored. */
export const issueLock = (ctx, subject, terms) =>
  ctx.jwt.sign({ subject, until: ctx.now() + HOLDS_MS, terms });

/** `shown` is the terms that the rider saw, if they can be read, and `held` the same while they bind us. */
export function openLock(ctx, token, subject) {
  const lock = token ? readSigned(ctx, token) : null;
  const holds = lock?.subject === subject && ctx.now() <= lock.until;
  return { shown: lock?.terms, held: holds ? lock.terms : undefined };
}
