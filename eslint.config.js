const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const standIns = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'The app knows nothing of its stand-ins: an entry hands them in.',
};
const phoneServices = {
  regex: '/services/phone/',
  message: 'Only an entry chooses services. Use the ones that were handed in.',
};
const screenLayers = {
  regex: '^(react|react-native|zustand|expo.*)$|/(components|hooks|store|theme)(/|$)',
  message: 'The work and the rules also run in Node, so they import nothing from above.',
};

const importOrder = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

function forbid(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '**/.expo', 'dev/public', 'training'] },
  expo,
  {
    // TypeScript reports these, and much sooner.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      curly: ['error', 'multi-line'],
      'import/order': ['error', importOrder],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', 'app/**', 'src/**', 'modules/**'],
    rules: {
      // A log line could hold a document's text.
      'no-console': 'error',
      // Only the stores' billing and the cloud library reach the network.
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  forbid(['index.tsx', 'modules/**'], [standIns]),
  forbid(['app/**', 'src/**'], [standIns, phoneServices]),
  forbid(
    ['src/{capture,db,export,imaging,library,model,pdf,processing,rules,sync}/**'],
    [standIns, phoneServices, screenLayers],
  ),
]);
