const { compilerOptions } = require('./tsconfig.json');

const aliasMappings = Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${directory.replace('*', '$1')}`,
]);

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/app', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver.js',
  testTimeout: 60_000,
  moduleNameMapper: Object.fromEntries(aliasMappings),
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@notifee|@gorhom|@formatjs|@bacons))',
  ],
};
