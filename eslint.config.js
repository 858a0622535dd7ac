const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { globSync } = require('node:fs');

const sharedLayers = ['components', 'hooks', 'i18n', 'services', 'theme', 'types', 'utils'];
const features = globSync('src/features/*/*');

const importZones = [
  { target: 'src', from: ['dev', 'test', 'e2e'] },
  { target: 'src/features', from: 'src/navigation' },
  { target: sharedLayers.map((layer) => `src/${layer}`), from: ['src/features', 'src/navigation'] },
  ...features.map((feature) => ({
    target: [...features.filter((other) => other !== feature), 'src/navigation'],
    from: feature,
    except: ['./index.ts'],
    message: 'Import another feature through its index.ts.',
  })),
];

module.exports = defineConfig([
  { ignores: ['build', 'server', 'dev/preview/dist', 'src/services/api/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
]);
