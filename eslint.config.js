const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const LAYERS = {
  app: ['src/components', 'src/store', 'src/services', 'src/types', 'src/constants'],
  'src/components': ['src/store', 'src/services', 'src/types', 'src/constants'],
  'src/store': ['src/services', 'src/types', 'src/constants'],
  'src/services': ['src/types', 'src/constants'],
  'src/constants': ['src/types'],
  'src/types': [],
  'src/native': ['modules', 'src/types'],
  modules: ['src/types'],
  'src/App.tsx': ['src/components', 'src/store', 'src/services', 'src/types', 'src/constants'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: layer,
    from: [...Object.keys(LAYERS), 'dev', 'test', 'bench'].filter(
      (other) => other !== layer && !allowed.includes(other),
    ),
  })),
  { target: 'index.tsx', from: ['dev', 'test', 'bench'] },
  { target: 'dev', from: ['src/native', 'test', 'bench'] },
];

const NOT_ON_PHONES = 'Node and Chromium have this, but Hermes, which phones run, does not.';

const HERMES_LACKS = {
  globals:
    'Atomics FinalizationRegistry Float16Array Iterator SharedArrayBuffer WebAssembly crypto',
  methods: 'getOrInsert getOrInsertComputed throwIfAborted toBase64 toHex toSorted',
  statics: {
    Array: 'fromAsync',
    Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
    Map: 'groupBy',
    Math: 'sumPrecise',
    Object: 'groupBy',
    RegExp: 'escape',
    Uint8Array: 'fromBase64 fromHex',
  },
  syntax: [
    'Literal[regex.flags=/v/]',
    'Literal[regex.pattern=/\\(\\?[ims-]+:/]',
    // An iterator's helpers, such as `map.values().filter(…)`.
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  ].map((selector) => ({ selector, message: NOT_ON_PHONES })),
};

const refusing = (key, names, more) =>
  names.split(' ').map((name) => ({ [key]: name, message: NOT_ON_PHONES, ...more }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'dev/public/vendor', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,modules,dev}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // The benchmarks have packages of their own, which the root install leaves out.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['src/{services,types}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react($|[-/])|expo($|[-/])|@expo/|@react-native|node:|zustand$)',
              message: 'Services are plain TypeScript; reach the phone through the Device.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src,modules}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      'no-restricted-globals': ['error', ...refusing('name', HERMES_LACKS.globals)],
      'no-restricted-properties': [
        'error',
        ...refusing('property', HERMES_LACKS.methods),
        ...Object.entries(HERMES_LACKS.statics).flatMap(([object, names]) =>
          refusing('property', names, { object }),
        ),
      ],
      'no-restricted-syntax': ['error', ...HERMES_LACKS.syntax],
    },
  },
  {
    files: ['{app,src/components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...HERMES_LACKS.syntax,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from src/constants.',
        },
      ],
    },
  },
]);
