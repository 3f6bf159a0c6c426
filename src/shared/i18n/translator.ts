// Hermes has no Intl.PluralRules, and without it i18next picks wrong plurals silently.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import type { Language } from './languages';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import hi from './locales/hi';
import te from './locales/te';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;
export type TextKey = ParseKeys;

export const STRINGS: Record<Language, object> = { en, hi, te, fr, es };

export const translator = createInstance();

void translator.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(STRINGS).map(([language, translation]) => [language, { translation }]),
  ),
  // Nothing is rendered as HTML, and a title such as "{{count}}" or "$t(x)" must stay as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
