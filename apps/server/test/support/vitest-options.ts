export const SERVICE_TESTS = { include: ['test/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 }
