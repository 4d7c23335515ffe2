import { z } from 'zod';
import { statement } from '../db/statement.js';
import { operation } from '../http/openApi.js';
import { refuse } from '../Refusal.js';
import { digest } from '../secrets.js';

const probe = statement((db) => db.selectFrom('jobs').select('id').where('id', '=', 'prune'));

export function monitoringRoutes(app, { db, metrics, settings }) {
  app.get(
    '/health',
    operation(
      'Whether the server and its database answer',
      {},
      z.object({ status: z.literal('ok') }),
    ),
    async () => {
      await db.get(probe);
      return { status: 'ok' };
    },
  );

  if (!settings.metricsToken) return;
  // Comparing hashes tells a guesser nothing by how long it takes.
  const expected = digest(`Bearer ${settings.metricsToken}`);
  app.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (digest(request.headers.authorization ?? '') !== expected) refuse('unauthorized');
    const text = await metrics.registry.metrics();
    return reply.type(metrics.registry.contentType).send(text);
  });
}
