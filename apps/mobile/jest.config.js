const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// The workers inherit it. A test cannot change the time zone, because Jest gives it a copy of process.env.
process.env.TZ = 'Europe/Amsterdam';

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'color',
  'burnt',
  'ensure-string',
  '@exodus/bytes',
  '@noble',
];

function createProject(preset, testMatch) {
  const { watchPlugins, ...project } = preset;
  const [transformer, babelOptions] = project.transform['\\.[jt]sx?$'];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    ...project,
    rootDir: __dirname,
    testMatch,
    testEnvironment: '<rootDir>/test/jest-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro follows this package's `react-native` field to the source; Jest reads only `main`.
    moduleNameMapper: {
      ...project.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    moduleFileExtensions: [...project.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...project.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})(?!.*\\.mjs$)`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      ...project.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createProject(getAndroidPreset(), ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject(getIOSPreset(), [
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/src/platform/**/*.test.{ts,tsx}',
    ]),
  ],
};
