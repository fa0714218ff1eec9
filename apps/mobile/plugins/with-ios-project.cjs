const { withEntitlementsPlist, withPlugins, withXcodeProject } = require('expo/config-plugins')

/** expo-notifications always adds the push entitlement, but reminders are scheduled on the phone. */
function withNoPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
}

/**
 * Xcode writes a source map only when this setting names one, and Hermes then leaves its debug tables out of the
 * bundle. It cannot go in the build folder: React Native's script deletes a working file of the same name there.
 */
function withSourceMap(config) {
  return withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release')
    return mod
  })
}

module.exports = config => withPlugins(config, [withNoPush, withSourceMap])
