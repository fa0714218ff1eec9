const { withAndroidManifest } = require('expo/config-plugins')

// Google Play takes a permission to mean that its hardware is required, and hides the app from phones without it.
const OPTIONAL = ['camera', 'camera.any', 'camera.autofocus', 'location', 'location.gps', 'location.network', 'sensor.stepcounter', 'wifi']
  .map(name => `android.hardware.${name}`)

module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    const others = (manifest['uses-feature'] ?? []).filter(feature => !OPTIONAL.includes(feature.$['android:name']))
    manifest['uses-feature'] = [...others, ...OPTIONAL.map(name => ({ $: { 'android:name': name, 'android:required': 'false' } }))]
    return mod
  })
}
