// Tests of midnight and clock changes assume British time.
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'nativewind',
  'any-ascii',
  'p-timeout',
];
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/empty-module.js',
  '^@/(.*)$': '<rootDir>/$1',
  '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
};

// Android runs the main flow, and the tests whose code can differ by platform.
const ANDROID_TEST_NAMES = [
  '*.android',
  'device-*',
  '*lock',
  'choose-time',
  'job-flow',
  'job-list',
  'native-styles',
  'navigation',
  'printers',
  'watch-app',
  'watch-transport',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test' : '.ios.test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.js'],
    moduleNameMapper,
    // Compiles components as Metro does, so that tests cover the memoised code.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
      setupFiles: ['<rootDir>/test/support/setup-fast-check.js'],
      moduleNameMapper,
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    {
      ...createPlatformProject('android'),
      testMatch: ANDROID_TEST_NAMES.map((name) => `**/${name}.test.ts?(x)`),
    },
  ],
};
