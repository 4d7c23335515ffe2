import { z } from 'zod';
import { withRider } from '../accounts/rider.js';
import { readPage } from '../db/pages.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { isoTime } from '../time.js';
import { countInvited, ENTRIES_PER_PAGE, entriesPage } from './queries.js';

const entry = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  amount: z.int(),
  reason: z.enum(['referral', 'trip_payment']),
  orderId: z.uuid().nullable(),
  createdAt: field.time,
});

const bonuses = z.object({
  balance: field.roubles,
  referralCode: z.string(),
  invited: z.int(),
  entries: z.array(entry),
  nextCursor: field.nextCursor,
});

const presentEntry = ({ seq, createdAt, ...rest }) => ({ ...rest, createdAt: isoTime(createdAt) });

export function bonusRoutes(app, ctx) {
  app.get(
    '/v1/bonuses',
    operation('The balance and its ledger, newest first', { querystring: field.paged }, bonuses),
    // The lock keeps the balance and the entries of one moment.
    ({ session: { userId }, query: { cursor } }) =>
      withRider(ctx, userId, async ({ tx, rider }) => {
        const { rows, nextCursor } = await readPage(
          tx,
          entriesPage,
          { userId, cursor },
          ENTRIES_PER_PAGE,
        );
        const { invited } = await tx.get(countInvited, { userId });
        const { bonusBalance: balance, referralCode } = rider;
        return { balance, referralCode, invited, entries: rows.map(presentEntry), nextCursor };
      }),
  );
}
