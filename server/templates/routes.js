import { z } from 'zod';
import { TEMPLATE_NAME_MAX } from '../../rules/limits.js';
import * as field from '../http/fields.js';
import { operation } from '../http/openApi.js';
import { savedAddress, savedWishes } from '../orders/schemas.js';
import { changeTemplate, createTemplate, deleteTemplate, listTemplates } from './templates.js';

const fields = z.object({
  name: field.requiredText(TEMPLATE_NAME_MAX),
  destination: field.address,
  pickup: field.address.nullish(),
  stops: field.stops.optional(),
  tariff: field.tariff.optional(),
  wishes: field.wishes.optional(),
  paymentMethod: field.paymentMethod.optional(),
});

const template = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    name: z.string(),
    pickup: savedAddress.nullable(),
    stops: z.array(savedAddress),
    destination: savedAddress,
    tariff: field.tariff,
    wishes: savedWishes,
    paymentMethod: field.paymentMethod,
  })
  .meta({ id: 'Template' });

export function templateRoutes(app, ctx) {
  const params = field.idParams;
  app.get(
    '/v1/templates',
    operation('Templates, oldest first', {}, z.object({ templates: z.array(template) })),
    async ({ session }) => ({
      templates: await listTemplates(ctx, session.userId),
    }),
  );
  app.post(
    '/v1/templates',
    operation('Save a template', { body: fields }, template),
    ({ session, body }) => createTemplate(ctx, session.userId, body),
  );
  app.patch(
    '/v1/templates/:id',
    operation('Change a template', { params, body: fields.partial() }, template),
    (request) => changeTemplate(ctx, request.session.userId, request.params.id, request.body),
  );
  app.delete('/v1/templates/:id', operation('Delete a template', { params }, template), (request) =>
    deleteTemplate(ctx, request.session.userId, request.params.id),
  );
}
