import { TEST_CARDS } from './testCards.js';

const EXPIRY_YEARS_AHEAD = 3;

const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const page = (texts, body) => `<!doctype html>
<html lang="${texts.language}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${texts.title}</title>
    <link rel="stylesheet" href="/form.css" />
    <script src="/form.js" defer></script>
  </head>
  <body>
    <main>
      <h1>${texts.title}</h1>
      ${body}
    </main>
  </body>
</html>`;

function testCardButton([kind, { number }], texts) {
  const expiry = `12/${(new Date().getFullYear() + EXPIRY_YEARS_AHEAD) % 100}`;
  return `<button type="button" data-number="${number}" data-expiry="${expiry}" data-cvc="123">
    ${texts[kind]} <small>•••• ${number.slice(-4)}</small>
  </button>`;
}

function field(name, placeholder, { texts, typed, wrong }) {
  const isWrong = wrong.includes(name);
  return `<div class="field ${name}">
    <label for="${name}">${texts[name]}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(typed[name] ?? '')}"
      placeholder="${placeholder}" inputmode="numeric" autocomplete="off" maxlength="30"
      aria-invalid="${isWrong}" aria-describedby="${name}-error" />
    <p id="${name}-error" class="error">${isWrong ? texts[`${name}Error`] : ''}</p>
  </div>`;
}

export function formPage(texts, { typed = {}, wrong = [], isNotSaved = false } = {}) {
  const form = { texts, typed, wrong };
  const buttons = Object.entries(TEST_CARDS).map((entry) => testCardButton(entry, texts));
  return page(
    texts,
    `<p>${texts.note}</p>
    <div class="test-cards">${buttons.join('')}</div>
    <form method="post">
      ${field('number', '0000 0000 0000 0000', form)}
      ${field('expiry', texts.expiryHint, form)}
      ${field('cvc', '123', form)}
      ${isNotSaved ? `<p class="error" role="alert">${texts.notSaved}</p>` : ''}
      <button>${texts.save}</button>
    </form>`,
  );
}

export const expiredPage = (texts) => page(texts, `<p>${texts.expired}</p>`);
