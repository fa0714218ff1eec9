const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

const AT_LAUNCH = '    intent = linkToPrivacy(intent)'

function methods(scheme) {
  return `  private fun linkToPrivacy(intent: android.content.Intent): android.content.Intent =
    when (intent.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
        android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("${scheme}://terms"))
      else -> intent
    }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(linkToPrivacy(intent))
  }`
}

function insert(file, tag, anchor, newSrc) {
  const merged = CodeGenerator.mergeContents({ src: file.contents, tag, anchor, newSrc, offset: 1, comment: '//' })
  file.contents = merged.contents
}

/** Health Connect's privacy link is an action that JavaScript cannot see, so it becomes a deep link to the terms. */
module.exports = function withPrivacyLink(config) {
  return withMainActivity(config, (mod) => {
    insert(mod.modResults, 'privacy-link-methods', /^class MainActivity/, methods(config.scheme))
    insert(mod.modResults, 'privacy-link-launch', /override fun onCreate\(/, AT_LAUNCH)
    return mod
  })
}
