const expo = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const {configs} = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**'];

const VIEW_IMPORTS = [
  'components',
  'redux',
  'device',
  'domain',
  'i18n',
  'styles',
  'navigation/routes.ts',
];

/** What each folder of src may import besides itself. */
const LAYERS = {
  navigation: ['screens', ...VIEW_IMPORTS],
  screens: VIEW_IMPORTS,
  components: VIEW_IMPORTS,
  redux: ['dao', 'device', 'domain', 'i18n'],
  dao: ['domain'],
  device: ['domain'],
  i18n: ['domain'],
  styles: ['domain'],
  domain: [],
};

const zones = Object.entries(LAYERS).map(([layer, others]) => {
  const allowed = [...new Set([layer, ...others])];
  return {
    target: `./src/${layer}`,
    from: './src',
    except: allowed.map((path) => `./${path}`),
    message: `src/${layer} may import only: ${allowed.join(', ')}.`,
  };
});

// Node and browsers have these, so no test would notice that a phone crashes on them.
const NOT_IN_HERMES = [
  {property: 'toSorted'},
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({object: 'Intl', property})),
  {object: 'Array', property: 'fromAsync'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
].map((builtIn) => ({...builtIn, message: 'Hermes cannot be relied on to have it.'}));

// React Native passes on only some aria props. The rest work in a browser, where they are tested.
const ARIA_ON_PHONES =
  'busy|checked|disabled|expanded|hidden|label|selected|value(max|min|now|text)';
const WEB_ONLY_ARIA = [
  {
    // A heading's level is for browsers alone, and a phone loses nothing without it.
    selector: `JSXAttribute[name.name=/^aria-(?!(${ARIA_ON_PHONES}|level|live|modal)$)/]`,
    message: 'This does nothing on a phone.',
  },
  {
    selector: 'JSXOpeningElement[name.name="ScrollView"] > JSXAttribute[name.name=/^aria-/]',
    message: 'On a phone this component ignores aria props. Put it on a View around it.',
  },
  {
    selector:
      'JSXOpeningElement:not(:has(JSXAttribute[name.name="accessibilityViewIsModal"])) > JSXAttribute[name.name="aria-modal"]',
    message: 'This does nothing on a phone. Use Dialog or Sheet.',
  },
  {
    selector:
      'Program:not(:has(CallExpression[callee.name="useAnnouncement"])) JSXAttribute[name.name="aria-live"]',
    message: 'VoiceOver ignores this, as does TalkBack on a Text. Call useAnnouncement too.',
  },
];

const NOT_TEXT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^Span$|^Heading$/])';

const BARE_TEXT = {
  selector: `${NOT_TEXT} > JSXExpressionContainer > Literal, ${NOT_TEXT} > JSXText[value=/\\S|^ +$/]`,
  message: 'A browser shows a string outside a Text, but on a phone it is an error.',
};

module.exports = defineConfig(
  globalIgnores([
    '.expo',
    'android',
    'dist',
    'generated',
    'ios',
    'playwright-report',
    'test-results',
  ]),
  expo,
  // It mistakes `fc.string()` and `i18next.use()` for slips.
  {rules: {'import/no-named-as-default-member': 'off'}},
  // These run in Node, where no bundler has to find each variable by its name.
  {
    files: ['scripts/**', 'playwright.config.ts', ...TESTS],
    rules: {'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off'},
  },
  {files: ['*.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: __dirname}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'import/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: ['src/{components,screens}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', {name: 'react-i18next', message: 'Call useWords.'}],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: [...TESTS, '**/*.web.tsx'],
    rules: {'no-restricted-syntax': ['error', ...WEB_ONLY_ARIA, BARE_TEXT]},
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(expo|react|redux)|@gorhom|@shopify|node:)|/generated/',
              message: 'The domain is plain TypeScript, and is handed what it needs.',
            },
          ],
        },
      ],
    },
  },
);
