import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { expiredPage, formPage } from './formPage.js';
import { readCardForm } from './testCards.js';
import { textsFor } from './texts.js';

const typedText = { type: 'string', default: '' };
const schema = {
  body: { type: 'object', properties: { number: typedText, expiry: typedText, cvc: typedText } },
};

// There is no frame-ancestors rule, because the web app shows the form in a frame.
const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'self'",
  'cache-control': 'no-store',
};

/** The hosted form. `saveCard(form, card)` resolves to whether the taxi server took the card. */
export async function formRoutes(app, { findForm, saveCard }) {
  app.register(formBody);
  app.register(staticFiles, { root: fileURLToPath(new URL('public', import.meta.url)) });

  const withForm = (handle) => async (request, reply) => {
    const texts = textsFor(request.headers['accept-language']);
    const form = findForm(request.params.id);
    reply.headers(HEADERS);
    if (!form) return reply.code(404).send(expiredPage(texts));
    if (form.isDone) return reply.redirect(form.returnUrl, 303);
    return handle({ form, texts, typed: request.body }, reply);
  };

  app.get(
    '/forms/:id',
    withForm(({ texts }) => formPage(texts)),
  );

  app.post(
    '/forms/:id',
    { schema },
    withForm(async ({ form, texts, typed }, reply) => {
      const { card, wrong } = readCardForm(typed);
      if (wrong.length > 0) return reply.code(422).send(formPage(texts, { typed, wrong }));
      if (await saveCard(form, card)) return reply.redirect(form.returnUrl, 303);
      return reply.code(502).send(formPage(texts, { typed, isNotSaved: true }));
    }),
  );
}
