import { refuse } from '../Refusal.js';
import { isoTime } from '../time.js';
import { lockUser, saveTotals, TOTALS } from './queries.js';

/** Runs `work`, which may change the totals of the locked `rider`, and saves them if it did. */
export async function keepingTotals(tx, rider, work) {
  const before = TOTALS.map((total) => rider[total]);
  const result = await work();
  if (TOTALS.some((total, index) => rider[total] !== before[index])) tx.run(saveTotals, rider);
  return result;
}

/**
 * A transaction for a signed-in rider. Every change to anything that a rider owns first locks the
 * rider's row, so that their orders, cards, bonuses and debt always agree. What `readAlong(tx)` reads, in the
 * same trip to the database and under that lock, is the second argument of `work`.
 */
export const withRider = (ctx, userId, work, readAlong) =>
  ctx.db.transaction(async (tx) => {
    const [rider, read] = await Promise.all([tx.get(lockUser, { id: userId }), readAlong?.(tx)]);
    if (!rider?.phone) refuse('unauthorized');
    return keepingTotals(tx, rider, () => work({ ctx, tx, rider }, read));
  });

export const presentUser = (user) => ({
  id: user.id,
  phone: user.phone,
  name: user.name ?? null,
  referralCode: user.referralCode,
  referredBy: user.referredBy,
  bonusBalance: user.bonusBalance,
  debt: user.debt,
  createdAt: isoTime(user.createdAt),
  deletionRequestedAt: isoTime(user.deletionRequestedAt),
});
