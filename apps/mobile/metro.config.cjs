const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm')

// The default folder is shared by every checkout on a machine, and cached modules hold their own checkout's routes.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '../../node_modules/.cache/metro') })]

module.exports = config
