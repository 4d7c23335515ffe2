import { REFERRAL_BONUS } from '../../rules/limits.js';
import { lockUser } from '../accounts/queries.js';
import { keepingTotals } from '../accounts/rider.js';
import { newId } from '../db/ids.js';
import { insertEntry } from './queries.js';

/** The only way that a balance changes, so the ledger always sums to it. */
export function bookBonuses({ ctx, tx, rider }, amount, reason, orderId) {
  if (amount === 0) return;
  rider.bonusBalance += amount;
  tx.run(insertEntry, {
    id: newId(),
    userId: rider.id,
    amount,
    reason,
    orderId,
    createdAt: ctx.now(),
  });
}

/** Locks always go from a friend to the older referrer, so two riders never wait for each other. */
export async function rewardReferrer({ ctx, tx, rider: friend }) {
  if (!friend.referredBy || friend.referralPaid) return;
  friend.referralPaid = 1;
  const rider = await tx.get(lockUser, { id: friend.referredBy });
  if (!rider?.phone) return;
  await keepingTotals(tx, rider, () => bookBonuses({ ctx, tx, rider }, REFERRAL_BONUS, 'referral'));
}
