/** The only numbers that the form takes, so that nobody leaves a real card in a demo. */
export const TEST_CARDS = {
  pays: { number: '4242 4242 4242 4242', brand: 'Visa', status: 'paid' },
  declines: { number: '4000 0000 0000 0002', brand: 'Visa', status: 'declined' },
};

const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '');

function isFutureExpiry(text, now) {
  const [, month, year] = text.match(/^\s*(\d{1,2}?)\W*(?:20)?(\d\d)\s*$/) ?? [];
  return month >= 1 && month <= 12 && new Date(2000 + Number(year), month) > now;
}

/** The test card that a filled form names, and which of its fields are wrong. */
export function readCardForm({ number, expiry, cvc }, now = new Date()) {
  const card = Object.values(TEST_CARDS).find((test) => digitsOf(test.number) === digitsOf(number));
  const isRight = {
    number: card,
    expiry: isFutureExpiry(expiry, now),
    cvc: /^\d{3}$/.test(cvc.trim()),
  };
  return { card, wrong: Object.keys(isRight).filter((field) => !isRight[field]) };
}
