import { defineProject } from 'vitest/config'

export default defineProject({
  test: { name: 'simulation', include: ['*.test.ts'], testTimeout: 900_000, hookTimeout: 120_000 },
})
