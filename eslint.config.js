const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Top to bottom. A layer may import those below it, and its own slices through their entries. */
const LAYERS = ['screens', 'widgets', 'features', 'entities', 'shared'];

const THROUGH_ENTRIES = {
  regex: '^@/(screens|widgets|features|entities)/[^/]+/(?!ui$)',
  message: 'Import a slice through its index.ts or its ui/index.ts.',
};
const NO_CLIMBING = { regex: '^\\.\\./\\.\\./', message: 'Leave a slice by its @/ path.' };
const NO_SCREEN_CODE = {
  regex:
    '^(react|react-native.*|expo.*|@expo/.*|@react-navigation/.*|@/shared/(hooks|theme|navigation))$|/ui$',
  message: 'Rules and storage also run in Node and in the background, without React or Expo.',
};

const importRule = (layer, ...more) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(~(app|tools|tests)/${LAYERS.slice(0, LAYERS.indexOf(layer))
            .map((above) => `|@/${above}/`)
            .join('')})`,
          message: 'Imports point down the layers only.',
        },
        THROUGH_ENTRIES,
        NO_CLIMBING,
        ...more,
      ],
    },
  ],
});

const missingInHermes = (selector) => ({
  selector,
  message: 'Hermes, the engine on phones, lacks this.',
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // The type checker does these, and far faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,tools}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        missingInHermes('Identifier[name="Temporal"]'),
        missingInHermes(
          'MemberExpression[property.name=/^(toSorted|RelativeTimeFormat|Segmenter|ListFormat|DisplayNames|supportedValuesOf|formatRange)$/]',
        ),
        missingInHermes('MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]'),
        missingInHermes(
          'CallExpression[callee.object.callee.property.name=/^(values|keys|entries)$/][callee.object.arguments.length=0][callee.property.name!="next"]',
        ),
      ],
    },
  },
  {
    files: ['app/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [THROUGH_ENTRIES] }] },
  },
  ...LAYERS.map((layer) => ({ files: [`src/${layer}/**`], rules: importRule(layer) })),
  {
    files: ['src/entities/**'],
    ignores: ['src/entities/*/ui/**'],
    rules: { ...importRule('entities', NO_SCREEN_CODE) },
  },
  {
    files: ['*.js', '{scripts,plugins}/**', 'tests/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
