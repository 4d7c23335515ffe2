import { getRandomBytes } from 'expo-crypto';

// Not randomUUID: a browser withholds it from a page served over plain HTTP, as `demo --lan` is.
export const randomId = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
