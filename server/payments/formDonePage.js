export const FORM_DONE_PATH = '/v1/cards/done';

const PAGE = `<!doctype html>
<html lang="ru">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<title>Готово</title>
<main style="font: 18px system-ui, sans-serif; text-align: center; margin-top: 30vh">
  <p>Готово. Вернитесь в приложение.</p>
  <p lang="en">Done. Go back to the app.</p>
</main>
</html>`;

/** Where the provider's form sends the rider at its end. The app closes the form on seeing it. */
export function cardFormDonePage(app) {
  app.get(FORM_DONE_PATH, (request, reply) => reply.type('text/html; charset=utf-8').send(PAGE));
}
