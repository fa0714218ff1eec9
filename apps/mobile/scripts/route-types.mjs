import { expo } from './expo.mjs'

// Writes .expo/types, without which TypeScript accepts a link to any address.
expo(['customize', 'tsconfig.json'])
