export const APP_LANGUAGES = ['en', 'hi', 'te', 'fr', 'es'] as const;

export type Language = (typeof APP_LANGUAGES)[number];

/** Each in its own script, so that anyone can find theirs. */
export const NATIVE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  te: 'తెలుగు',
  fr: 'Français',
  es: 'Español',
};

export const isLanguage = (code: string): code is Language =>
  APP_LANGUAGES.some((language) => language === code);
