import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { REFUSALS } from '../Refusal.js';

const failure = z
  .object({
    error: z.looseObject({
      code: z.enum(Object.keys(REFUSALS)),
      message: z.string(),
      field: z.string().optional(),
    }),
  })
  .meta({ id: 'Failure' });

/** A route's schema: what it does, its `input` schemas and its answer. */
export const operation = (summary, input, answer, status = 200) => ({
  schema: { summary, ...input, response: { [status]: answer, default: failure } },
});

export function markAsRiderRoute(route) {
  route.schema = { ...route.schema, security: [{ bearer: [] }] };
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Taxi', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/v1/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
