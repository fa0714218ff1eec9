const { transformIgnorePatterns: [outsideExpo, ...neverTransformed] } = require('jest-expo/jest-preset')

// These ship only as ES modules.
const MODULES = ['d3-', 'internmap', '@shopify/flash-list'].join('|')

module.exports = {
  // The first start of the app compiles all of it.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map(platform => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'setImmediate'] },
    cacheDirectory: '<rootDir>/../../node_modules/.cache/jest',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [outsideExpo.replace('(?!(', `(?!(${MODULES}|`), ...neverTransformed],
  })),
}
