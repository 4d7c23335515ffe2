import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_S } from '../../rules/limits.js';
import { refuseUntil } from '../Refusal.js';
import { DAY, HOUR, MINUTE, SECOND } from '../time.js';
import * as queries from './queries.js';

const CODE_LIFETIME_MS = 5 * MINUTE;
const RESEND_MS = CODE_RESEND_S * SECOND;
const MAX_WRONG_TRIES = 5;
const UNUSED_CODES_PER_HOUR = 5;
// So that one address cannot use up the day's codes, and lock everyone else out.
const DAILY_SHARE_OF_ADDRESS = 0.5;

const hashPhone = ({ secrets }, phone) => secrets.keyedHash(`phone ${phone}`);
const hashCode = ({ secrets }, phone, code, key = '') =>
  secrets.keyedHash(`code ${phone} ${code} ${key}`);

async function countAgainstLimits({ secrets, settings }, tx, { phoneHash, address, now }) {
  const { signInLimitPerHour: hourly, signInLimitPerDay: daily } = settings;
  const addressHash = secrets.keyedHash(`address ${address}`);
  const limits = [
    [phoneHash, UNUSED_CODES_PER_HOUR, HOUR],
    [addressHash, hourly, HOUR],
    [`day ${addressHash}`, Math.max(hourly, daily * DAILY_SHARE_OF_ADDRESS), DAY],
    ['all', daily, DAY],
  ];
  for (const [key, max, windowMs] of limits) {
    const { count, expiresAt } = await tx.get(queries.countOne, {
      key,
      now,
      expiresAt: now + windowMs,
    });
    if (count > max) refuseUntil(expiresAt, now);
  }
}

export function requestCode(ctx, phone, address) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const phoneHash = hashPhone(ctx, phone);
  return ctx.db.transaction(async (tx) => {
    const now = ctx.now();
    const expiresAt = now + CODE_LIFETIME_MS;
    const row = {
      phoneHash,
      codeHash: hashCode(ctx, phone, code),
      wrongTries: 0,
      sentAt: now,
      expiresAt,
    };
    if (!(await tx.get(queries.replaceCode, { ...row, replaceable: now - RESEND_MS }))) {
      refuseUntil((await tx.get(queries.lockCode, row)).sentAt + RESEND_MS, now);
    }
    await countAgainstLimits(ctx, tx, { phoneHash, address, now });
    // Encrypted, or the queue would undo the hashing.
    const sms = ctx.secrets.encrypt({ phone, text: `${code} — код для входа в такси`, code });
    ctx.jobs.add(tx, 'sms.send', sms, { expiresAt });
  });
}

export async function sendCode({ secrets, dispatch }, job) {
  const sms = secrets.decrypt(JSON.parse(job.payload));
  if (sms) await dispatch.send({ ...job, payload: JSON.stringify(sms) });
}

/**
 * Uses up the code if it is right, and counts the try if it is not. A code used with a request `key`
 * works again with that key alone, in case the reply was lost.
 */
export async function spendCode(ctx, tx, phone, code, key) {
  const phoneHash = hashPhone(ctx, phone);
  const sent = await tx.get(queries.lockCode, { phoneHash });
  if (!sent || sent.wrongTries >= MAX_WRONG_TRIES || ctx.now() >= sent.expiresAt) return false;
  const boundToKey = hashCode(ctx, phone, code, key);
  if (sent.codeHash !== hashCode(ctx, phone, code) && sent.codeHash !== boundToKey) {
    tx.run(queries.saveWrongTries, { phoneHash, wrongTries: sent.wrongTries + 1 });
    return false;
  }
  tx.run(key ? queries.keepUsedCode : queries.deleteCode, { phoneHash, codeHash: boundToKey });
  tx.run(queries.deleteCounter, { key: phoneHash });
  return true;
}
