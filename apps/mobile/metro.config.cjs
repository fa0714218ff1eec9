const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The browser build runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm')

// A module is run when it is first used, so that starting the app does not run every screen's libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

// The default folder is shared by every checkout on a machine, and cached modules hold their own checkout's routes.
const cacheFolder = path.join(__dirname, '../../node_modules/.cache/metro')
config.cacheStores = ({ FileStore }) => [new FileStore({ root: cacheFolder })]

module.exports = config
