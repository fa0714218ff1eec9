import { defineConfig } from 'vitest/config'

// A first export compiles the whole app, twice.
export default defineConfig({
  test: { root: import.meta.dirname, hookTimeout: 1_200_000, testTimeout: 120_000 },
})
