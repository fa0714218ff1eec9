import { fileURLToPath } from 'node:url'
import { defineProject } from 'vitest/config'

export default defineProject({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: { name: 'phone', include: ['test/lib/**/*.test.ts'], unstubEnvs: true, testTimeout: 60_000 },
})
