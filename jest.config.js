/** Packages that ship ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  '@solar-icons',
  'expo',
  'gifted-charts-core',
  'immer',
  'kdbush',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup-environment.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-tests.ts'],
    clearMocks: true,
    // React reads these for each element, and a global lookup is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // These parts of the transformed packages are published as plain CommonJS.
      '/node_modules/.+/(lib/commonjs|Renderer/implementations)/.+\\.js$',
    ],
    moduleNameMapper: {
      '^@solar-icons/react-native/(.+)$':
        '<rootDir>/node_modules/@solar-icons/react-native/dist/icons/$1.mjs',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // The first test of a file also transpiles the modules that packages load lazily.
  testTimeout: 120_000,
};
