import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { openSavedState } from '../savedState.js';
import { createReceiver, createSender } from '../signedEvents.js';
import { formRoutes } from './formRoutes.js';

const OPEN_FORMS = 1000;

/** A card provider on a port of its own. It listens on `host`; browsers find it at `publicHost`. */
export async function startCardProvider({ serverUrl, secret, stateFile, host, publicHost }) {
  const send = createSender(`${serverUrl}/v1/payments/events`, secret);
  const { state, save } = openSavedState(stateFile, { cards: {}, charges: {} });
  const forms = new LRUCache({ max: OPEN_FORMS });

  const { app, received } = createReceiver(secret, {
    'form.create'({ formId, returnUrl }) {
      const id = randomUUID();
      forms.set(id, { id, formId, returnUrl });
      return { url: `${origin}/forms/${id}` };
    },
    'charge.create'({ chargeId, providerToken }) {
      state.charges[chargeId] ??= state.cards[providerToken] ?? 'declined';
      save();
      return { status: state.charges[chargeId] };
    },
    'card.delete'({ providerToken }) {
      delete state.cards[providerToken];
      save();
    },
  });

  async function saveCard(form, { number, brand, status }) {
    const last4 = number.slice(-4);
    // A form sent twice repeats one event instead of saving two cards.
    const providerToken = `test_${form.id}_${last4}`;
    state.cards[providerToken] = status;
    save();
    const data = { formId: form.formId, providerToken, last4, brand };
    const answer = await send('card.saved', data, { id: providerToken }).catch(() => null);
    form.isDone ||= answer?.ok;
    return form.isDone;
  }

  app.register(formRoutes, { findForm: (id) => forms.get(id), saveCard });
  await app.listen({ host, port: 0 });
  const origin = `http://${publicHost}:${app.server.address().port}`;
  return { url: `${origin}/events`, send, received, close: () => app.close() };
}
