import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/test/**', '**/*.test.*', 'e2e/**'];
const colour = '/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/';

export default ts.config(
  { ignores: ['**/dist/', '.cache/', 'test-results/', 'apps/portal/{android,ios}/'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // A catalogue's messages all give text.
    files: ['apps/server/src/i18n/*/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    // Metro, Babel and Jest load CommonJS, and Metro finds assets through require().
    files: ['apps/portal/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/portal/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/portal/src/**'],
    ignores: ['apps/portal/src/{theme,config}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${colour}]`,
          message: 'Colours belong to the theme and the brand file.',
        },
      ],
    },
  },
);
