/** Optimising the embedded database's WebAssembly costs a short-lived process more than it saves. */
export const SHORT_LIVED = ['--liftoff-only']

export const SERVICE_TESTS = {
  include: ['test/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 120_000,
  execArgv: SHORT_LIVED,
}
