import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;

export const digest = (text) => createHash('sha256').update(text).digest('base64url');

/** Everything that is keyed by TOKEN_SECRET, each purpose with a key of its own. */
export function createSecrets(tokenSecret) {
  const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', tokenSecret, '', purpose, 32));
  const [hashKey, cipherKey] = [keyFor('hash'), keyFor('cipher')];
  return {
    signingKey: keyFor('sign'),

    /** For values, such as a code or a phone number, that a plain hash would not hide. */
    keyedHash: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),

    encrypt(value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, iv);
      const data = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [iv, cipher.getAuthTag(), data].map((part) => part.toString('base64url')).join('.');
    },

    /** Null for anything that `encrypt` did not make with this secret. */
    decrypt(text) {
      try {
        const [iv, tag, data] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
        const decipher = createDecipheriv(CIPHER, cipherKey, iv, { authTagLength: 16 });
        decipher.setAuthTag(tag);
        return JSON.parse(Buffer.concat([decipher.update(data), decipher.final()]));
      } catch {
        return null;
      }
    },
  };
}
