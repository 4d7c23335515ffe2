import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone, nationalDigits, normalizePhone } from './phone.js';
import { countCharacters, normalizeReferralCode } from './text.js';
import { checkWishes, NO_WISHES } from './wishes.js';

const SEEDED = { seed: 2027, numRuns: 500 };
const SPELLINGS = [
  '89161234567',
  '8 (916) 123-45-67',
  '+7 916 123 45 67',
  '79161234567',
  '9161234567',
  '\u202A+7\u00A0916 123\u201145\u201167\u202C',
];
const typeKeys = (keys) => [...keys].reduce((shown, key) => nationalDigits(shown + key), '');

test('every usual spelling is the same number, pasted or typed', () => {
  for (const text of SPELLINGS) {
    assert.equal(normalizePhone(text), '+79161234567', text);
    assert.equal(nationalDigits(text), '9161234567', text);
    assert.equal(typeKeys(text), '9161234567', text);
  }
});

test('an area code may start with 8', () => {
  for (const text of ['812 123 45 67', '8 812 123 45 67', '+7 812 123 45 67', '812 123 45 670']) {
    assert.equal(typeKeys(text), '8121234567', text);
  }
});

test('a short, long or foreign number is no number', () => {
  for (const text of [
    '',
    '8916123456',
    '+7916123456',
    '891612345678',
    '+1 916 123 45 67',
    '+89161234567',
    'доб 9161234567',
    null,
  ]) {
    assert.equal(normalizePhone(text), null, text);
  }
});

test('a formatted number reads back as itself', () => {
  assert.equal(formatPhone('+79161234567'), '+7 (916) 123-45-67');
  const property = fc.property(
    fc.stringMatching(/^\+7[349]\d{9}$/),
    (phone) => normalizePhone(formatPhone(phone)) === phone,
  );
  fc.assert(property, SEEDED);
});

test('an emoji is one character', () => {
  const characters = fc.array(
    fc.constantFrom('я', 'и\u0306', ' ', '\n', '😀', '👍🏽', '🇷🇺', '❤️', '👨‍👩‍👧‍👦', '1️⃣'),
  );
  const property = fc.property(characters, (list) => {
    assert.equal(countCharacters(list.join('')), list.length);
  });
  fc.assert(property, SEEDED);
  assert.ok(countCharacters(`a${'\u0301'.repeat(800)}`) > 50);
});

test('a referral code ignores case, spaces and look-alike Cyrillic', () => {
  assert.equal(normalizeReferralCode(' ab2с-кq 7z\n'), 'AB2CKQ7Z');
});

test('wishes are checked field by field', () => {
  const fieldOf = (wishes, method = 'cash') =>
    checkWishes({ ...NO_WISHES, ...wishes }, method)?.field;
  assert.equal(fieldOf({ forOther: true }), 'wishes.otherPhone');
  assert.equal(fieldOf({ forOther: true, otherPhone: '8 916 123 45 67' }), undefined);
  assert.equal(fieldOf({ comment: '😀'.repeat(200) }), undefined);
  assert.equal(fieldOf({ comment: '😀'.repeat(201) }), 'wishes.comment');
  assert.equal(fieldOf({ cardReader: true }, 'bonus_cash'), undefined);
  assert.equal(fieldOf({ cardReader: true }, 'bonus_card'), 'wishes.cardReader');
});
