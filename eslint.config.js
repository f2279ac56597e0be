const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run one way: a layer may use only the layers after it. */
const LAYERS = [
  'router',
  'pages',
  'components',
  'hooks',
  'store',
  'services',
  'poster',
  'mood',
  '{constants,types,utils}',
];
const PAGES = require('node:fs').readdirSync(`${__dirname}/src/pages`);
const TESTS = ['**/*.test.*', 'test/**'];
const COLOUR =
  '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?[(]|(white|black|gr[ae]y|red|green|blue)$)/i';

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}/**`,
    from: LAYERS.slice(0, index + 1).map(above => `./src/${above}/**`),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...PAGES.map(page => ({
    target: `./src/pages/${page}`,
    from: './src/pages',
    except: [`./${page}`],
    message: 'No page imports another. Move the shared part to components/.',
  })),
  {
    target: ['./src/{store,services,poster}/**', './src/mood/*.ts'],
    from: './src/mood/look/**',
    message: 'Only hooks and the layers above them wear the mood.',
  },
];

const noColours = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'TaggedTemplateExpression[tag.name="tw"] TemplateElement[value.raw=/(bg|text|border)-([[]#|white|black|[a-z]+-[0-9]{2,3})/]',
].map(selector => ({ selector, message: 'Colour comes only from the mood.' }));

const noTmdbFields = {
  selector:
    'Identifier[name=/^(poster_path|backdrop_path|vote_average|vote_count|genre_ids|release_date|first_air_date|media_type|total_pages)$/]',
  message: "Only services/catalogue/tmdb knows TMDB's field names.",
};

const noComponents = {
  selector: 'JSXElement',
  message: 'services/ holds no components.',
};

const forbid = (files, ...syntax) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-syntax': ['error', ...syntax] },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', 'build', '**/.expo']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // `tw.style` and `fc.assert` are how those libraries are meant to be called.
    rules: { 'import/no-named-as-default-member': 'off' },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.config.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, so one with none has `{}` there.
  { files: ['e2e/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': [
        'error',
        { name: 'lodash', message: 'Import one function: lodash/clamp.' },
      ],
    },
  },
  forbid(['src/**'], ...noColours, noTmdbFields),
  forbid(['src/services/**'], ...noColours, noTmdbFields, noComponents),
  forbid(['src/services/catalogue/tmdb/**'], ...noColours, noComponents),
  forbid(['src/{mood,poster}/**'], noTmdbFields),
]);
