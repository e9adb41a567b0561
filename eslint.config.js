const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_IMPORTS = {
  regex: '^(@|(\\.\\.?/)+)(dev|test)/',
  message: 'Shipped code must not import dev/ or test/.',
};
const NATIVE_SERVICE_IMPORTS = {
  regex: '(services|\\.)/native/',
  message: 'Only index.ts imports services/native/. Call useServices() instead.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Metro bundles the whole package. Import the submodule instead.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.venv/', '.data/', 'src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    // Each tool has its own dependencies, which the root install does not include.
    files: ['tools/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      ...restrictImports(DEVELOPMENT_IMPORTS, NATIVE_SERVICE_IMPORTS, BARREL_IMPORTS),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/services/native/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, BARREL_IMPORTS),
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: restrictImports(DEVELOPMENT_IMPORTS, BARREL_IMPORTS, {
      regex: '^(@/(?!domain/)|@?react|@?expo|zustand|axios|i18next)',
      allowTypeImports: true,
      message: 'domain/ is pure: it imports only types from the rest of the app.',
    }),
  },
]);
