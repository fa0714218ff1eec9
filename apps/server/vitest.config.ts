import { defineProject } from 'vitest/config'
import { SERVICE_TESTS } from './test/support/vitest-options.ts'

export default defineProject({
  // The embedded database runs one statement at a time, so it cannot show a race.
  test: { ...SERVICE_TESTS, name: 'service', exclude: ['**/*.postgres.test.ts'] },
})
