const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports go down this list, never up. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['actions'],
  ['storage'],
  ['services'],
  ['rules'],
  ['types', 'constants', 'utils'],
];
const WITHOUT_REACT = ['actions', 'storage', 'rules', 'utils'];

const standIns = {
  regex: '^(@|\\.)/(dev|test)/',
  message: 'The app must build with dev/ and test/ deleted.',
};
const entryPoints = {
  regex: '^@/(index|Dogged|iphone-services)$|-adapter$',
  message: 'Only entry points import adapters and each other.',
};
const parents = { regex: '^\\.\\./', message: 'Import from other folders with @/.' };
const react = {
  regex: '^(react|react-native|expo.*)$',
  message: 'This folder has no React or I/O.',
};

const importDirection = LAYERS.flatMap((folders, depth) => {
  const above = LAYERS.slice(0, depth).flat();
  const upward = { regex: `^@/(${above.join('|')})/`, message: 'Imports go down, never up.' };
  return folders.map((folder) => {
    const patterns = [standIns, entryPoints, parents, upward];
    if (WITHOUT_REACT.includes(folder)) patterns.push(react);
    return {
      files: [`${folder}/**/*.{ts,tsx}`],
      rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
  });
});

module.exports = defineConfig([
  { ignores: ['ios', 'dist', '**/.expo', '**/.build', '**/expo-env.d.ts'] },
  expo,
  { rules: { 'no-empty': 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['services/clock/**', 'dev/**', 'test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time from the Clock service.',
        },
      ],
    },
  },
  {
    files: ['*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: [standIns] }] },
  },
  ...importDirection,
]);
