import { getLocales } from 'expo-localization';

/** Codes such as `ru`, most preferred first. */
export const phoneLanguages = () => getLocales().map(({ languageCode }) => languageCode);
