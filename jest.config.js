/** Packages that are published as ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@exodus/bytes',
  '@op-engineering',
  '@reduxjs',
  '@shopify/flash-list',
  'bigint-mod-arith',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-redux',
  'victory-',
  'd3-',
  'internmap',
  'get-port',
  'jose',
  'lib-fints',
];

/** Projects in `test/<name>/`. Each test file starts the servers that it needs. */
const DIRECTORY_PROJECTS = ['conformance', 'e2e', 'emulator', 'rules'];

const baseProject = {
  modulePathIgnorePatterns: ['<rootDir>/functions/lib/'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const nodeProject = {
  ...baseProject,
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  // Each test file leaves a WebAssembly instance behind, so workers are restarted.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/src/platform/device/',
        `<rootDir>/test/(${DIRECTORY_PROJECTS.join('|')})/`,
      ],
    },
    {
      ...baseProject,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpAppTests.ts'],
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/device/**/*.test.ts'],
    },
    ...DIRECTORY_PROJECTS.map(name => ({
      ...nodeProject,
      displayName: name,
      testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    })),
  ],
};
