import { randomBytes } from 'node:crypto';
import { newId } from '../db/ids.js';
import { refuse } from '../Refusal.js';
import { digest } from '../secrets.js';
import { DAY, SECOND } from '../time.js';
import * as queries from './queries.js';

const IDLE_LIFETIME_MS = 180 * DAY;

function issueTokens(ctx, tx, { id, userId, usedGeneration, expiresAt }) {
  const refreshToken = randomBytes(32).toString('base64url');
  tx.run(queries.insertRefreshToken, {
    hash: digest(refreshToken),
    sessionId: id,
    generation: usedGeneration + 1,
    expiresAt,
  });
  const exp = Math.ceil(ctx.now() / SECOND) + ctx.settings.accessTokenTtlS;
  return { accessToken: ctx.jwt.sign({ sub: userId, sid: id, exp }), refreshToken };
}

export function startSession(ctx, tx, userId) {
  const session = {
    id: newId(),
    userId,
    usedGeneration: 0,
    expiresAt: ctx.now() + IDLE_LIFETIME_MS,
  };
  tx.run(queries.insertSession, session);
  return issueTokens(ctx, tx, session);
}

export function endSession(ctx, tx, session) {
  tx.run(queries.deleteSession, session);
  tx.run(queries.deleteRefreshTokens, { sessionId: session.id });
  ctx.live.endSession(tx, session);
}

const withSessionOf = (ctx, refreshToken, work) =>
  ctx.db.transaction(async (tx) => {
    const token = await tx.get(queries.refreshTokenByHash, {
      hash: digest(refreshToken),
      now: ctx.now(),
    });
    const session = token && (await tx.get(queries.lockSession, { id: token.sessionId }));
    return session && work(tx, session, token);
  });

/**
 * A token stays good until a successor has been used, so a lost reply signs nobody out. After that
 * only a copy can present it, or another of its successors, and the session ends.
 */
export async function refreshSession(ctx, refreshToken) {
  const tokens = await withSessionOf(ctx, refreshToken, (tx, session, token) => {
    const { generation } = token;
    if (generation < session.usedGeneration) return endSession(ctx, tx, session);
    tx.run(queries.spendOtherRefreshTokens, token);
    const renewed = {
      ...session,
      usedGeneration: generation,
      expiresAt: ctx.now() + IDLE_LIFETIME_MS,
    };
    tx.run(queries.renewSession, renewed);
    return issueTokens(ctx, tx, renewed);
  });
  return tokens ?? refuse('unauthorized');
}

export const signOut = (ctx, refreshToken) =>
  withSessionOf(ctx, refreshToken, (tx, session) => endSession(ctx, tx, session));
