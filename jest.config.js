/** Packages that publish only ES modules, Flow or TypeScript, which Jest cannot load as they are. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@iconify-icons',
  '@shopify/flash-list',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
  'fontkit',
  'fuzzysort',
  'get-east-asian-width',
  'htmlparser2',
  'httpxy',
  'image-dimensions',
  'marked',
  'nanoid',
  'restructure',
  'standard-navigation',
  'toml-eslint-parser',
  'unicode-(properties|trie)',
  'uniwind',
  'yoga-layout',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|modules|tests|toolchain)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|android|toolchain/dist)/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

/** A project whose tests need no React. */
function defineNodeProject(displayName, testPatterns, setupModules = []) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    transform: { '\\.(ts|m?js)$': '@swc/jest' },
    setupFilesAfterEnv: ['tests/support/setup/common.ts', ...setupModules].map(
      (path) => `<rootDir>/${path}`,
    ),
  };
}

/** A project that renders screens under the Android preset, on the services of `backendModule`. */
function defineScreenProject(displayName, backendModule, testPatterns) {
  return {
    ...sharedOptions,
    displayName,
    preset: 'jest-expo/android',
    transform: { '\\.mjs$': '@swc/jest' },
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/setup/emptyStylesheet.ts',
      '^(@gorhom/bottom-sheet|react-native-gesture-handler)$': '<rootDir>/node_modules/$1/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      ...sharedOptions.moduleNameMapper,
    },
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup/common.ts',
      '<rootDir>/tests/support/setup/screens.ts',
      `<rootDir>/${backendModule}`,
    ],
  };
}

module.exports = {
  // Real compilers on two cores are slow. Timings belong in benchmarks, not in this limit.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('unit', ['{src,dev,modules,scripts,toolchain}/**/*.test.ts']),
    defineScreenProject('screens', 'tests/support/setup/fakeBackend.ts', [
      '{src,dev,modules}/**/*.test.tsx',
      'tests/acceptance/**/*.test.tsx',
    ]),
    defineNodeProject(
      'integration',
      ['tests/integration/**/*.test.ts'],
      ['tests/support/setup/hostServices.ts'],
    ),
    defineScreenProject('integration-screens', 'tests/support/setup/hostBackend.ts', [
      // Check 9 needs the Android standard library of the archive, so it runs in the sandbox.
      'tests/acceptance/!(09-*).test.tsx',
      'tests/integration/**/*.test.tsx',
    ]),
    defineNodeProject('android', ['tests/android/**/*.test.ts']),
    defineNodeProject('runtime', ['tests/runtime/**/*.test.ts']),
    defineNodeProject(
      'runtime-git',
      ['tests/integration/git/*.test.ts'],
      ['tests/support/setup/sandboxServices.ts'],
    ),
    defineScreenProject('runtime-screens', 'tests/support/setup/sandboxBackend.ts', [
      'tests/acceptance/{01,02,09,11,12}-*.test.tsx',
    ]),
    {
      ...defineNodeProject('bundle', ['tests/bundle/*.test.ts']),
      globalSetup: '<rootDir>/tests/bundle/support/globalSetup.ts',
    },
    defineNodeProject('release', ['tests/release/**/*.test.ts']),
  ],
};
