import { APP_LANGUAGES, STRINGS } from '@/shared/i18n';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// French and Spanish add a form for millions, and a singular may spell its count out.
const placeholdersByKey = (language) =>
  Object.fromEntries(
    flatten(STRINGS[language])
      .filter(([key]) => !key.endsWith('_many'))
      .map(([key, text]) => [
        key,
        [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))]
          .filter((name) => name !== 'count' || !key.endsWith('_one'))
          .sort(),
      ]),
  );

test.each(APP_LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every English key, with the same placeholders',
  (language) => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  },
);
