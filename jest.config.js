const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  '@formatjs',
  '@phosphor-icons',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // Screens (.tsx) run under both presets; platform-independent logic (.ts) runs once.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
