import { defineConfig } from 'vitest/config'

const SHARED = { root: import.meta.dirname, testTimeout: 600_000, hookTimeout: 120_000 }

export default defineConfig(({ mode }) => {
  const env = { FAULTS_MODE: mode }
  // The runs mostly wait, so they go side by side. In full, the one that reports timings has the machine to itself.
  const sequence = { groupOrder: mode === 'short' ? 1 : 2 }
  return {
    test: {
      root: import.meta.dirname,
      globalSetup: ['certificate.ts'],
      maxWorkers: '100%',
      projects: [
        { test: { ...SHARED, env, name: 'faults', exclude: ['abuse.test.ts'], sequence: { groupOrder: 1 } } },
        { test: { ...SHARED, env, name: 'abuse', include: ['abuse.test.ts'], sequence } },
      ],
    },
  }
})
