import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: { name: 'faults', root: import.meta.dirname, testTimeout: 600_000, hookTimeout: 120_000, fileParallelism: false },
})
