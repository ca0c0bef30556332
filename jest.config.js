const { compilerOptions } = require('./tsconfig.json');

const aliasMappings = Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${directory.replace('*', '$1')}`,
]);

const sharedConfig = {
  roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...Object.fromEntries(aliasMappings),
    // The package's React Native entry points are .mjs files, which Jest does not transform.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // Metro resolves the source; the worklets plugin misses callbacks in the compiled copy.
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@notifee|@gorhom|@formatjs|@bacons))',
  ],
};

/**
 * The `.test.tsx` files render React Native's implementation for `platform`. A file named
 * `.ios.test.tsx` or `.android.test.tsx` runs for that platform only.
 */
function buildPlatformProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.tsx$`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
  ],
};
