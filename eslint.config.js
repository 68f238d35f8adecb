import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const source = ['{core,server,app}/src/**/*.{ts,tsx}', 'app/*.{ts,tsx}', 'scripts/**/*.ts'];
const tests = ['**/*.test.{ts,tsx}', '**/*.soak.ts', '**/testing/**', 'e2e/**'];

// Expo's rules, on the TypeScript plugin that the rest of the project uses.
const expoRules = expo
  .filter((config) => !config.plugins?.['@typescript-eslint'])
  .map((config) => ({ ...config, basePath: 'app' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'demo-data', 'test-results']),
  expoRules,
  typescript.configs.recommended,
  {
    files: source,
    ignores: tests,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    basePath: 'app',
    rules: {
      // Metro finds fonts and pictures through require.
      '@typescript-eslint/no-require-imports': 'off',
      // tsc checks these, much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The core has no clock: take the time as an argument.',
        },
      ],
    },
  },
);
