import { randomInt } from 'node:crypto';
import { newId } from '../db/ids.js';
import { refuse } from '../Refusal.js';
import * as queries from './queries.js';
import { presentUser } from './rider.js';
import { startSession } from './sessions.js';
import { spendCode } from './signInCodes.js';

// No 0, O, 1, I or L, which people confuse.
const REFERRAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const REFERRAL_LENGTH = 8;

async function freeReferralCode(tx) {
  const letter = () => REFERRAL_ALPHABET[randomInt(REFERRAL_ALPHABET.length)];
  const referralCode = Array.from({ length: REFERRAL_LENGTH }, letter).join('');
  return (await tx.get(queries.userByReferralCode, { referralCode }))
    ? freeReferralCode(tx)
    : referralCode;
}

async function findReferrerId(tx, phone, referralCode) {
  // Deleting an account and signing in again must not earn a bonus.
  if (!referralCode || (await tx.get(queries.userByFormerPhone, { formerPhone: phone })))
    return null;
  const referrer = await tx.get(queries.userByReferralCode, { referralCode });
  if (!referrer) refuse('unknown_referral', { field: 'referralCode' });
  return referrer.phone ? referrer.id : null;
}

async function register(ctx, tx, phone, typedReferralCode) {
  const user = {
    id: newId(),
    phone,
    referredBy: await findReferrerId(tx, phone, typedReferralCode),
    referralCode: await freeReferralCode(tx),
    referralPaid: 0,
    bonusBalance: 0,
    openOrders: 0,
    debt: 0,
    createdAt: ctx.now(),
  };
  tx.run(queries.insertUser, user);
  return user;
}

/** A wrong code is refused after the commit, so the try counts. A wrong referral undoes everything. */
export async function signIn(ctx, { phone, code, referralCode }, key) {
  const signedIn = await ctx.db.transaction(async (tx) => {
    if (!(await spendCode(ctx, tx, phone, code, key))) return null;
    const user =
      (await tx.get(queries.lockUserByPhone, { phone })) ??
      (await register(ctx, tx, phone, referralCode));
    return { ...startSession(ctx, tx, user.id), user: presentUser(user) };
  });
  return signedIn ?? refuse('wrong_code');
}
