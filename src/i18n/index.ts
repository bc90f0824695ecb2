// i18next needs Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../types/primitives';
import { GERMAN_RESOURCES } from './locales/de';
import { ENGLISH_RESOURCES } from './locales/en';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    defaultNS: 'common',
    resources: { de: GERMAN_RESOURCES, en: ENGLISH_RESOURCES },
    initAsync: false,
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
