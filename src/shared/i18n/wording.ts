import { memoize } from '@/shared/collections';
import type { Region } from '@/shared/services/region';

import { createFormats, type FormatChoices, type Formats } from './formats';
import type { Language } from './languages';
import { type Translate, translator } from './translator';

/** All that it takes to put something into a person's words, with or without a screen. */
export interface Wording {
  language: Language;
  t: Translate;
  format: Formats;
}

const wordingOfKey = memoize((key: string): Wording => {
  const [choices, region]: [FormatChoices, Region] = JSON.parse(key);
  return {
    language: choices.language,
    t: translator.getFixedT(choices.language),
    format: createFormats(choices, region),
  };
});

/** The same object for the same choices, so that it can key a cache or a render. */
export const wordingFor = (
  { language, currency, firstWeekday }: FormatChoices,
  region: Region,
): Wording => wordingOfKey(JSON.stringify([{ language, currency, firstWeekday }, region]));

/** Joins the parts of a row's second line, leaving out those that are absent. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');
