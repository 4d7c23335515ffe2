const TEXTS = {
  en: {
    language: 'en',
    title: 'Test payment provider',
    note: 'No money moves here. Tap a test card to fill in the form.',
    pays: 'Card that pays',
    declines: 'Card that declines',
    number: 'Card number',
    expiry: 'Expiry date',
    expiryHint: 'MM/YY',
    cvc: 'CVC',
    save: 'Save card',
    numberError: 'Use one of the test cards above.',
    expiryError: 'Enter a future date as MM/YY.',
    cvcError: 'Enter any three digits.',
    notSaved: 'The card was not saved. Try again.',
    expired: 'This form has expired. Go back and add the card again.',
  },
  ru: {
    language: 'ru',
    title: 'Тестовая платёжная система',
    note: 'Деньги здесь не списываются. Нажмите на тестовую карту, чтобы заполнить форму.',
    pays: 'Оплата пройдёт',
    declines: 'Банк откажет',
    number: 'Номер карты',
    expiry: 'Срок действия',
    expiryHint: 'ММ/ГГ',
    cvc: 'CVC',
    save: 'Сохранить карту',
    numberError: 'Выберите одну из тестовых карт выше.',
    expiryError: 'Введите будущую дату как ММ/ГГ.',
    cvcError: 'Введите любые три цифры.',
    notSaved: 'Карта не сохранена. Попробуйте ещё раз.',
    expired: 'Форма устарела. Вернитесь назад и добавьте карту снова.',
  },
};

/** Browsers list their languages best first, so the first of ours is the one to use. */
export function textsFor(acceptLanguage = '') {
  const [, language = 'en'] = acceptLanguage.toLowerCase().match(/(?:^|,)\s*(en|ru)\b/) ?? [];
  return TEXTS[language];
}
