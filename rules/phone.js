const NATIONAL_LENGTH = 10;
// No area code starts with 0, 1, 2, 79 or 89: the last two are a mobile number short of a digit.
const NATIONAL_NUMBER = /^(?![78]9)[3-9]\d{9}$/;
const COUNTRY_CODE = /^\D*\+\D*7/;
const LETTER = /[a-zа-яё]/i;

const digitsOf = (text) => text.replace(/\D/g, '');

/** The number as `+7XXXXXXXXXX`, or null when the text is not a whole +7 number. */
export function normalizePhone(text) {
  if (typeof text !== 'string' || LETTER.test(text)) return null;
  const digits = digitsOf(text);
  const prefix = digits.slice(0, -NATIONAL_LENGTH);
  const prefixFits = text.includes('+') ? prefix === '7' : ['', '7', '8'].includes(prefix);
  const national = digits.slice(-NATIONAL_LENGTH);
  return prefixFits && NATIONAL_NUMBER.test(national) ? `+7${national}` : null;
}

export function formatPhone(phone) {
  return phone.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 ($1) $2-$3-$4');
}

/** The digits after +7 of partly typed or pasted text. */
export function nationalDigits(text) {
  const digits = digitsOf(text);
  // A leading 8 may begin an area code (812), so it is a prefix only before a 9 or an 11th digit.
  const hasPrefix =
    COUNTRY_CODE.test(text) ||
    /^[78]9/.test(digits) ||
    (digits.length > NATIONAL_LENGTH && /^[78][3-9]/.test(digits));
  return digits.slice(hasPrefix ? 1 : 0).slice(0, NATIONAL_LENGTH);
}
