const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@legendapp',
  'jotai',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
];

const sharedConfig = {
  rootDir: 'apps/mobile',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[mc]?[jt]sx?$': ['babel-jest', { configFile: require.resolve('./apps/mobile/babel.config.js') }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'logic', testEnvironment: 'node', testMatch: ['<rootDir>/**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    },
  ],
  testTimeout: 60_000,
};
