import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import en from './texts/en';
import ru from './texts/ru';

const resources = { en: { translation: en }, ru: { translation: ru } };

export const language =
  getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? 'en';

const i18n = createInstance();
i18n.init({
  resources,
  lng: language,
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

// Texts are worded so as to need no plural forms: Hermes has no Intl.PluralRules.
export const t = i18n.t;
