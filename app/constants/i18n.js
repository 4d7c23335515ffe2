import { createInstance } from 'i18next';

import { phoneLanguages } from './phoneLanguages';
import en from './texts/en';
import ru from './texts/ru';

const resources = { en: { translation: en }, ru: { translation: ru } };

export const language = phoneLanguages().find((code) => code in resources) ?? 'en';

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
