const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Imports run one way, from the top of this list to the bottom.
const LAYERS = [
  ['navigation', 'providers'],
  ['screens'],
  ['components', 'styles'],
  ['hooks'],
  ['session', 'backup'],
  ['stores', 'reducers'],
  ['database', 'storage'],
  ['helpers', 'constants', 'theme'],
  ['domain'],
].map((layer) => layer.map((folder) => `./src/${folder}`));

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: [...LAYERS.flat(), './App.js', './src/core.js'],
    from: './src/services',
    message: 'Only the entries import services. Take them from the core.',
  },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test', './scripts'],
    message: 'A release holds nothing from dev/, test/ or scripts/.',
  },
];

const message = 'Hermes lacks this, so it would pass in Node and fail on a phone.';
const ITERATOR_HELPER =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

const FLATTENED_VIEW = {
  selector:
    'JSXOpeningElement[name.name="View"]:has(JSXAttribute[name.name=/^aria-(label|live)$/])' +
    ':not(:has(JSXAttribute[name.name=/^(accessible|collapsable)$/]))',
  message:
    'Android may flatten this away from TalkBack. Add `accessible` or `collapsable={false}`.',
};

const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['FinalizationRegistry', 'Iterator', 'crypto', 'document', 'localStorage'].map((name) => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatRange', message },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', property: 'PluralRules', message },
    { object: 'Intl', property: 'RelativeTimeFormat', message },
    { object: 'Intl', property: 'Segmenter', message },
  ],
  'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message }, FLATTENED_VIEW],
};

const impure = 'domain/ is pure: hand it the time, the chance or the reading as an argument.';
const READS_THE_CLOCK =
  ':matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]';

const domainRules = {
  'no-restricted-imports': [
    'error',
    { patterns: [{ regex: '^(?!\\.|(d3-[a-z]+|dayjs|three|zod)$)', message: impure }] },
  ],
  'no-restricted-globals': [
    ...phoneRules['no-restricted-globals'],
    ...['performance', 'setTimeout', 'setInterval', 'require'].map((name) => ({
      name,
      message: impure,
    })),
  ],
  'no-restricted-properties': [
    ...phoneRules['no-restricted-properties'],
    { object: 'Date', property: 'now', message: impure },
    { object: 'Math', property: 'random', message: impure },
  ],
  'no-restricted-syntax': [
    ...phoneRules['no-restricted-syntax'],
    { selector: READS_THE_CLOCK, message: impure },
  ],
};

module.exports = defineConfig([
  globalIgnores(['android', 'dist', 'coverage', '**/.expo']),
  expo,
  {
    // Its AudioModule is a native object, which the import plugin would take for a namespace.
    settings: {
      'import/ignore': [
        'node_modules/expo-audio/',
        ...expo.flatMap(({ settings }) => settings?.['import/ignore'] ?? []),
      ],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/named': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['src/**', 'App.js', 'index.js'], rules: phoneRules },
  { files: ['src/domain/**', 'src/reducers/**'], rules: domainRules },
  {
    files: ['scripts/**', 'test/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
