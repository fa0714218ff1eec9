import antfu from '@antfu/eslint-config'

import checkFile from 'eslint-plugin-check-file'
// The shared config calls Object.groupBy, which Node 20 lacks.
import 'core-js/actual/object/group-by.js'

const TESTS = ['**/test/**', 'e2e/**']
const ROUTES = ['apps/mobile/src/app/**']
const size = max => ['error', { max, skipBlankLines: true, skipComments: true }]

export default antfu(
  {
    typescript: true,
    react: { files: ['apps/{mobile,admin}/**/*.{ts,tsx}'] },
    isInEditor: false,
    markdown: false,
    pnpm: false,
    ignores: ['apps/server/migrations'],
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'complexity': ['error', 12],
      'max-lines': size(300),
      'max-lines-per-function': size(80),
      'max-params': ['error', 4],
      'ts/explicit-module-boundary-types': 'error',
      'ts/no-explicit-any': 'error',
    },
  },
  {
    files: ['apps/*/src/**', 'packages/*/src/**'],
    rules: {
      'no-restricted-imports': ['error', {
        patterns: [{ group: ['@health-points/*', '!@health-points/rules'], message: 'The apps share code through packages/rules only.' }],
      }],
    },
  },
  {
    // Metro inlines process.env and finds assets through require().
    files: ['apps/mobile/**'],
    rules: { 'node/prefer-global/process': 'off', 'ts/no-require-imports': 'off' },
  },
  {
    files: ROUTES,
    rules: { 'check-file/filename-naming-convention': 'off', 'react-refresh/only-export-components': 'off' },
  },
  {
    files: TESTS,
    rules: { 'max-lines-per-function': 'off', 'ts/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['bench/**', 'scripts/**'],
    rules: { 'antfu/no-top-level-await': 'off', 'no-console': 'off' },
  },
)
