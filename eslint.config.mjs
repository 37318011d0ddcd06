import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['**/*.test.*', 'e2e/**', 'jest/**', 'src/platform/test/**'];

const folder = (...names) => ({
  group: names.map((name) => `**/${name}/**`),
  message: 'Imports run one way: screens, then state, then core. Only the entries import platform.',
});
const noReact = { group: ['react', 'react-*', 'jotai'], message: 'Core is plain TypeScript.' };
const noNode = { group: ['node:*'], message: 'Shared code also runs on phones and in browsers.' };
const singleIcons = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import icons singly, from 'lucide-react-native/icons/NAME'.",
};
const rawPrimitives = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Switch', 'Alert', 'Platform'],
  message: 'Use the primitives in src/ui, and ask the device what it can do.',
};
const atomsInState = { name: 'jotai', importNames: ['atom'], message: 'Atoms live in src/state.' };

const imports = (files, patterns, paths = []) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, noNode], paths }] },
});

export default ts.config(
  { ignores: ['dist', '.cache', '**/build', 'ios', 'android', 'vendor', '**/*.generated.*'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['src/{core,state,ui,screens,strings}/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Use an i18next plural.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'WebAssembly'],
    },
  },
  imports(['src/core/**'], [folder('state', 'ui', 'screens', 'platform', 'strings'), noReact]),
  imports(['src/state/**'], [folder('ui', 'screens', 'platform')]),
  imports(['src/ui/**'], [folder('core', 'state', 'screens', 'platform')], [singleIcons]),
  imports(['src/screens/**'], [folder('platform')], [singleIcons, rawPrimitives, atomsInState]),
  imports(['src/platform/{phone,browser}/**'], [folder('state', 'ui', 'screens')]),
);
