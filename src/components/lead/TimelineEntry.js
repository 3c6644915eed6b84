// One entry of `buildTimeline`, on a line that continues to the next entry.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { describeVisit } from '../../utils/describeVisit.js';
import { getEntryText } from '../../utils/timelineEntryText.js';
import LateUploadNote from '../app/LateUploadNote.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import IconCaption from '../ui/IconCaption.js';
import IconCircle from '../ui/IconCircle.js';

const ICON_SIZE = 36;
const ORIGIN_TONES = { field: 'accent', onsite: 'info', review: 'neutral', event: 'neutral' };
const KIND_ICONS = {
  added: 'location-outline',
  imported: 'download-outline',
  call: 'call-outline',
  visit: 'walk-outline',
  message: 'chatbubble-outline',
  visited: 'business-outline',
  subscribed: 'bookmark-outline',
  signed: 'ribbon-outline',
  excluded: 'ban-outline',
  restored: 'refresh-outline',
  handedOver: 'swap-horizontal-outline',
  phoneCorrected: 'keypad-outline',
  lost: 'close-circle-outline',
  reopened: 'refresh-outline',
  booked: 'calendar-outline',
  moved: 'calendar-outline',
  cancelled: 'calendar-clear-outline',
};
const UPLOAD_MARKS = {
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  rejected: { icon: 'alert-circle-outline', color: 'danger' },
};

export default function TimelineEntry({ entry, isLast }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { profile } = useSession();
  const formatters = useFormatters();
  const { formatDayTime } = formatters;
  const kind = entry.decision ?? entry.booking ?? entry.status ?? entry.method ?? 'added';
  const tone = ORIGIN_TONES[entry.origin];
  const uploadMark = UPLOAD_MARKS[entry.uploadState];
  const getName = useMemberNames();
  const text = entry.booking
    ? describeVisit(entry, { t, formatters })
    : getEntryText(entry, { t, getName });
  const anonymousKey =
    entry.origin === 'event' ? 'leadChange:timeline.administrator' : 'timeline.salesOffice';
  const authorName =
    entry.authorId === profile.id
      ? t('you')
      : (getName(entry.authorId, entry.authorName) ?? t(anonymousKey));

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <IconCircle icon={KIND_ICONS[kind]} tone={tone} size={ICON_SIZE} />
        {isLast ? null : <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" style={styles.text}>
            {t(entry.booking ? `visit:actions.${kind}` : `timeline.kinds.${kind}`)}
          </AppText>
          <Badge label={t(`origins.${entry.origin}`)} tone={tone} />
        </View>
        {text ? <AppText selectable>{text}</AppText> : null}
        <AppText variant="caption">{`${authorName} · ${formatDayTime(entry.createdAt)}`}</AppText>
        <LateUploadNote record={entry} />
        {entry.nextAt ? (
          <IconCaption
            icon="calendar-outline"
            color="textSecondary"
            text={t('timeline.planned', { time: formatDayTime(entry.nextAt) })}
          />
        ) : null}
        {uploadMark ? (
          <IconCaption {...uploadMark} text={t(`common:uploadState.${entry.uploadState}`)} />
        ) : null}
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 1, backgroundColor: colors.divider },
  content: { flex: 1, gap: 2 },
  spacedContent: { paddingBottom: spacing.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
