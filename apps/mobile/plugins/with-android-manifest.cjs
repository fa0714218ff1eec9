const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, XML } = require('expo/config-plugins')

const OPTIONAL_HARDWARE = [
  'android.hardware.camera',
  'android.hardware.camera.any',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
  'android.hardware.sensor.stepcounter',
  'android.hardware.wifi',
]

const EXTRACTION_RULES = 'data_extraction_rules'
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']

/** Google Play takes a permission to mean that its hardware is required, and hides the app from phones without it. */
function withOptionalHardware(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    const others = (manifest['uses-feature'] ?? []).filter(({ $ }) => !OPTIONAL_HARDWARE.includes($['android:name']))
    const optional = OPTIONAL_HARDWARE.map(name => ({ $: { 'android:name': name, 'android:required': 'false' } }))
    manifest['uses-feature'] = [...others, ...optional]
    return mod
  })
}

async function writeExtractionRules(mod) {
  const nothing = { exclude: STORAGE_DOMAINS.map(domain => ({ $: { domain, path: '.' } })) }
  const databaseOnly = { include: { $: { domain: 'file', path: 'SQLite' } } }
  const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot)
  await XML.writeXMLAsync({
    path: path.join(resources, 'xml', `${EXTRACTION_RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': databaseOnly } },
  })
  return mod
}

/** Nothing goes to the cloud. A phone-to-phone copy takes the database, with which the new phone offers a move. */
function withExtractionRules(config) {
  const withRulesFile = withDangerousMod(config, ['android', writeExtractionRules])
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES}`
    return mod
  })
}

module.exports = config => withPlugins(config, [withOptionalHardware, withExtractionRules])
