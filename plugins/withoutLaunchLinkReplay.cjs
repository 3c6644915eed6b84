// When Android reopens a task from Recents or restores its activity, it repeats the intent that
// started the task. This drops that intent's link, which the app has already handled. Only the
// activity can tell a repeated intent from a second tap on the same link.

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) intent.setData(null)`;

module.exports = function withoutLaunchLinkReplay(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'without-launch-link-replay',
      comment: '    //',
    }).contents;
    return activityConfig;
  });
};
