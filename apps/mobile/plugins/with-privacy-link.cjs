const { CodeGenerator, withMainActivity } = require('expo/config-plugins')

function methods(scheme) {
  return `  private fun linkToPrivacy(intent: android.content.Intent): android.content.Intent =
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" || intent.action == "android.intent.action.VIEW_PERMISSION_USAGE")
      android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("${scheme}://terms"))
    else intent

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(linkToPrivacy(intent))
  }`
}

function insert(src, tag, anchor, newSrc) {
  return CodeGenerator.mergeContents({ src, tag, anchor, newSrc, offset: 1, comment: '//' }).contents
}

/** Health Connect's privacy link starts the app with an action that JavaScript cannot see, so it becomes a deep link to the terms. */
module.exports = function withPrivacyLink(config) {
  return withMainActivity(config, (mod) => {
    const withMethods = insert(mod.modResults.contents, 'privacy-link-methods', /^class MainActivity/, methods(config.scheme))
    mod.modResults.contents = insert(withMethods, 'privacy-link-launch', /override fun onCreate\(/, '    intent = linkToPrivacy(intent)')
    return mod
  })
}
