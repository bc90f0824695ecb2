/** Layers of `src/`, from top to bottom. A layer imports only from the layers below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['database', 'fints'],
  ['formats'],
  ['platform'],
  ['domain'],
];
const LEAF_DIRECTORIES = ['constants', 'data', 'i18n', 'types', 'utils'];
const REACT_FREE_DIRECTORIES = ['services', 'database', 'fints', 'formats', 'domain', 'utils'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];
const SHIPPED_FILES = ['App.tsx', 'index.js', 'src/**', 'functions/src/**'];

const getSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map(directory => ({
    target: getSourcePath(directory),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .filter(other => other !== directory)
      .map(getSourcePath)
      .concat('./App.tsx'),
    message: 'Imports point down the layers; see docs/architecture.md.',
  })),
);

const restrictedZones = [
  ...layerZones,
  {
    target: LEAF_DIRECTORIES.map(getSourcePath),
    from: LAYERS.flat().map(getSourcePath),
    message: 'A leaf directory imports no layer.',
  },
  {
    target: ['./App.tsx', './index.js', './src', './functions/src'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: [
      './App.tsx',
      './src/!(platform)/**',
      './src/platform/!(device)/**',
      './src/platform/*',
    ],
    from: './src/platform/device',
    message: 'Only entry points import device adapters.',
  },
];

const HERMES_MESSAGE = 'Not available in Hermes on both platforms.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['functions/lib/', '/screenshots/', '*.generated.*'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } },
  },
  rules: {
    curly: 'error',
    // Binary protocols need bit operations.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: SHIPPED_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: restrictedZones }],
        'no-console': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...['document', 'window', 'localStorage', '__DEV__'].map(name => ({
            name,
            message: 'Shipped code has no browser or development branch.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'formatToParts'].map(property => ({ property, message: HERMES_MESSAGE })),
          ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: [...REACT_FREE_DIRECTORIES.map(directory => `src/${directory}/**`), 'src/platform/**'],
      excludedFiles: ['src/platform/device/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-native*', '@react-navigation/*'] },
        ],
      },
    },
    { files: TEST_FILES, env: { jest: true, node: true } },
  ],
};
