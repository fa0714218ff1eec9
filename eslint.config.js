import antfu from '@antfu/eslint-config'

import checkFile from 'eslint-plugin-check-file'
// The shared config calls Object.groupBy, which Node 20 lacks.
import 'core-js/actual/object/group-by.js'

const TESTS = ['**/test/**', 'e2e/**']
const ROUTES = ['apps/mobile/src/app/**']
const size = max => ['error', { max, skipBlankLines: true, skipComments: true }]

// A line that is one text, or that opens a test with its title.
const TEXT_LINE = /^\s*(?:(?:\w+: )?(['`]).*\1,?$|(?:it|test|describe)\(['`])/.source

const OTHER_APPS = {
  group: ['@health-points/*', '!@health-points/rules'],
  message: 'The apps share code through packages/rules only.',
}

/** Each folder may import those after it, and none before it. */
function oneWay(root, folders, addressOf) {
  return folders.slice(1).map((folder, index) => {
    const above = {
      regex: addressOf(folders.slice(0, index + 1).join('|')),
      message: `Imports run one way: ${folders.join(' → ')}.`,
    }
    return {
      files: [`${root}/${folder}/**`],
      rules: { 'no-restricted-imports': ['error', { patterns: [OTHER_APPS, above] }] },
    }
  })
}

const APP_LAYERS = ['app', 'providers', 'components', 'hooks', 'api', 'stores', 'lib']

const SERVICE_FEATURES = [
  'sample-city',
  'legal-pages',
  'figures',
  'members',
  'notices',
  'courses',
  'surveys',
  'events',
  'checkups',
  'items',
  'reports',
  'sync',
  'transfer',
  'account',
  'redemptions',
  'rankings',
  'ledger',
  'officer-log',
  'records',
  'teams',
  'officers',
  'residents',
  'photos',
  'guesses',
]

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
    files: ['**/*.{ts,tsx,js,mjs,cjs}'],
    ignores: ['**/texts/**'],
    rules: { 'style/max-len': ['error', { code: 120, ignorePattern: TEXT_LINE }] },
  },
  {
    files: ['apps/*/src/**', 'packages/*/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [OTHER_APPS] }] },
  },
  ...oneWay('apps/{mobile,admin}/src', APP_LAYERS, above => `^@/(${above})/`),
  ...oneWay('apps/server/src/features', SERVICE_FEATURES, above => `^(\\.\\./)+(${above})(/|$)`),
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
