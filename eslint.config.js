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
    files: ['{app,src/components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from src/constants.',
        },
      ],
    },
  },
]);
