import { DAY } from '../time.js';

const RETRIED_FOR_MS = 7 * DAY;

export const tellDispatch = ({ ctx, tx, rider }, type, data) =>
  ctx.jobs.add(tx, type, data, { userId: rider.id, expiresAt: ctx.now() + RETRIED_FOR_MS });

export async function forwardToDispatch({ dispatch }, job) {
  await dispatch.send(job);
}
