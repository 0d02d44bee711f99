const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

/** A directory may import from its own layer and the layers after it. */
const LAYERS = [
  ['__tests__', 'bench', 'test'],
  ['dev'],
  ['app', 'index.js'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['store', 'services'],
  ['config', 'theme'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/build/', 'dist/', 'server/target/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  // Its packages are installed only to rebuild the gazetteer.
  { files: ['server/gazetteer/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|nativewind|zustand)',
              message: 'domain/ must load in plain Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'config/metro.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['__tests__/**', 'test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
