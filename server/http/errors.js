import { StorageError } from '../db/Transaction.js';
import { Refusal } from '../Refusal.js';

function invalidInput({ validation: [{ instancePath, message }], validationContext }) {
  const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
  return new Refusal('invalid', { field, message: `${field}: ${message}` });
}

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidInput(error);
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode < 500) {
    const field = error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'url';
    return new Refusal('invalid', { field, message: error.message });
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  return new Refusal(error instanceof StorageError ? 'unavailable' : 'internal');
}

export function answerError(error, request, reply) {
  const { status, body } = toRefusal(error, request);
  if (body.retryAfterS) reply.header('retry-after', body.retryAfterS);
  // A conflict's order is also at the top, where dispatch finds it in a success.
  return reply.code(status).type('application/json').send({ error: body, order: body.order });
}
