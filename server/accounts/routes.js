import { z } from 'zod';
import { CODE_LENGTH, CODE_RESEND_S, NAME_MAX } from '../../rules/limits.js';
import { normalizeReferralCode } from '../../rules/text.js';
import { clientAddress } from '../http/clientAddress.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { deleteAccount } from './deletion.js';
import { saveName, userById } from './queries.js';
import { presentUser, withRider } from './rider.js';
import { refreshSession, signOut } from './sessions.js';
import { signIn } from './signIn.js';
import { requestCode } from './signInCodes.js';

const user = z
  .object({
    id: z.uuid(),
    phone: z.string(),
    name: z.string().nullable(),
    referralCode: z.string(),
    referredBy: z.uuid().nullable(),
    bonusBalance: field.roubles,
    debt: field.roubles,
    createdAt: field.time,
    deletionRequestedAt: field.time.nullable(),
  })
  .meta({ id: 'User' });

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
const byRefreshToken = { body: z.object({ refreshToken: z.string().min(1).max(1000) }) };

const credentials = z.object({
  phone: field.phone,
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`),
  referralCode: field.text(64).overwrite(normalizeReferralCode).nullish(),
});

export function signInRoutes(app, ctx) {
  app.post(
    '/v1/auth/code',
    operation(
      'Send a sign-in code by SMS',
      { body: z.object({ phone: field.phone }) },
      z.object({ resendInS: z.int() }),
    ),
    async (request) => {
      await requestCode(ctx, request.body.phone, clientAddress(request));
      return { resendInS: CODE_RESEND_S };
    },
  );
  app.post(
    '/v1/auth/verify',
    operation(
      'Sign in with the code',
      { headers: field.keyHeaders.partial(), body: credentials },
      tokens.extend({ user }),
    ),
    ({ body, headers }) => signIn(ctx, body, headers['idempotency-key']),
  );
  app.post(
    '/v1/auth/refresh',
    operation('Get a new pair of tokens', byRefreshToken, tokens),
    ({ body }) => refreshSession(ctx, body.refreshToken),
  );
  app.post(
    '/v1/auth/sign-out',
    operation('End a session', byRefreshToken, field.empty),
    async ({ body }) => {
      await signOut(ctx, body.refreshToken);
      return {};
    },
  );
}

export function profileRoutes(app, ctx) {
  app.get('/v1/me', operation('The rider', {}, user), async ({ session }) =>
    presentUser(await ctx.db.get(userById, { id: session.userId })),
  );
  app.patch(
    '/v1/me',
    operation(
      "Change the rider's name",
      { body: z.object({ name: field.text(NAME_MAX).nullish() }) },
      user,
    ),
    ({ session, body }) =>
      withRider(ctx, session.userId, ({ tx, rider }) => {
        const renamed = body.name === undefined ? rider : { ...rider, name: body.name || null };
        tx.run(saveName, renamed);
        return presentUser(renamed);
      }),
  );
  app.delete('/v1/me', operation('Delete the account', {}, user), ({ session }) =>
    deleteAccount(ctx, session.userId),
  );
}
