const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

function buildActivityMethods(url) {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    convertHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun convertHealthPrivacyIntent(intent: android.content.Intent) {
    val privacyActions = setOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE",
    )
    if (intent.action.orEmpty() !in privacyActions) return
    intent.action = android.content.Intent.ACTION_VIEW
    intent.data = android.net.Uri.parse("${url}")
  }`;
}

/**
 * Health Connect's privacy-policy link starts MainActivity with an intent that has no URL, which
 * Linking ignores. This converts that intent to the deep link of the privacy screen.
 */
module.exports = function withHealthPrivacyLink(config) {
  const insertions = [
    {
      tag: 'health-privacy-methods',
      anchor: /class MainActivity/,
      offset: 1,
      newSrc: buildActivityMethods(`${config.scheme}://health-privacy`),
    },
    {
      tag: 'health-privacy-launch',
      anchor: /override fun onCreate\(/,
      offset: 1,
      newSrc: '    convertHealthPrivacyIntent(intent)',
    },
  ];
  return withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    for (const insertion of insertions)
      activity.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: activity.contents,
        comment: '//',
      }).contents;
    return modConfig;
  });
};
