const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids `layers` and `dev/` in `directory`, so that imports run one way. */
function restrictImports(directory, layers) {
  const group = ['**/dev/**', '@test/*', ...layers.map((layer) => `@/${layer}/**`)];
  const lucideIndex = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import from lucide-react-native/icons/<name>; the index bundles every icon.',
  };
  return {
    files: [`${SOURCE}/${directory}**`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [lucideIndex],
          patterns: [
            { group, message: 'Imports run one way: app, features, ledger, shared.' },
            { group: ['../../*'], message: 'Use the @/ alias outside the current feature.' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    'apps/mobile/dev/public',
    `${SOURCE}/shared/api/generated.ts`,
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    rules: {
      // tsc checks these, and several times faster.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports('', []),
  restrictImports('features/', ['app']),
  restrictImports('ledger/', ['app', 'features']),
  restrictImports('shared/', ['app', 'features', 'ledger']),
]);
