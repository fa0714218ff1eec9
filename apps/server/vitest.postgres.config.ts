import process from 'node:process'
import { defineProject } from 'vitest/config'
import { postgresPrograms } from './test/support/postgres.ts'
import { SERVICE_TESTS } from './test/support/vitest-options.ts'

// In CI a missing PostgreSQL fails the set-up, instead of skipping the tests.
const runs = Boolean(process.env.CI || postgresPrograms())

export default defineProject({
  test: {
    ...SERVICE_TESTS,
    name: 'service-postgres',
    exclude: runs ? ['**/*.once.test.ts'] : ['**'],
    globalSetup: ['test/support/postgres-setup.ts'],
  },
})
