const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const PRODUCT_FILES = ['index.tsx', '{app,components,hooks,lib,store}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];
const USER_FACING_PROPS = ['label', 'title', 'subtitle', 'message', 'hint', 'placeholder', 'aria-label'];

/** Forbids `files` to import from the tooling directories, `directories` and `packages`. */
function restrictImports(files, directories, packages = []) {
  const patterns = [...TOOLING_DIRECTORIES, ...directories].map((directory) => `@/${directory}/*`);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: packages,
          patterns: [
            { group: patterns, message: 'Imports point from app to components and hooks, then to lib.' },
            { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'server', 'android', 'ios', '**/*.generated.*']),
  expoConfig,
  {
    // TypeScript checks these, and the plugin parses every imported package to repeat the check.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: USER_FACING_PROPS } },
      ],
    },
  },
  restrictImports(PRODUCT_FILES, []),
  restrictImports(['components/**'], ['app']),
  restrictImports(['hooks/**', 'store/**'], ['app']),
  restrictImports(
    ['lib/**'],
    ['app', 'components', 'hooks', 'store'],
    [{ name: 'react', allowTypeImports: true }],
  ),
]);
