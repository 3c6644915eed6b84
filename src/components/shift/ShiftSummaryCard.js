// The image of a finished shift that the user shares. It has counts, but no customer and no map.

import { orderBy } from 'es-toolkit/array/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { floorToMinute } from '../../../domain/time.js';
import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { containsChinese } from '../../utils/textWidth.js';
import LogoLockup from '../brand/LogoLockup.js';
import RouteWarnings from '../map/RouteWarnings.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import HeroCard from '../ui/HeroCard.js';
import StatRow from '../ui/StatRow.js';
import RouteThumbnail from './RouteThumbnail.js';

const THUMBNAIL_HEIGHT_RATIO = 0.22;
const LOGO_SIZE = 24;

function SummaryGaps({ gaps }) {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const [longestGap] = orderBy(gaps, ['durationMs'], ['desc']);
  const { startAt, durationMs } = longestGap;
  const period = `${formatTime(startAt)}–${formatTime(startAt + durationMs)}`;

  return (
    <View style={[styles.row, styles.gaps]}>
      <RouteWarnings gaps={gaps} />
      <AppText variant="footnote">
        {gaps.length === 1 ? period : t('summary.longestGap', { period })}
      </AppText>
    </View>
  );
}

function SummaryRoute({ route }) {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const height = useWindowDimensions().height * THUMBNAIL_HEIGHT_RATIO;

  if (route.lastPoint === null) {
    return (
      <AppText color="textSecondary" style={styles.noRoute}>
        {t('summary.noRoute')}
      </AppText>
    );
  }
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={{ height }}>
      {width > 0 ? <RouteThumbnail route={route} width={width} height={height} /> : null}
    </View>
  );
}

function SummaryFooter() {
  const styles = useStyles(createStyles);
  const { profile, project } = useSession();

  return (
    <View style={[styles.row, styles.footer]}>
      <View style={styles.author}>
        <AppText variant="rowTitle">{profile.displayName}</AppText>
        <AppText variant="footnote">{`${profile.teamName} · ${project.name}`}</AppText>
      </View>
      <LogoLockup size={LOGO_SIZE} />
    </View>
  );
}

export default function ShiftSummaryCard({ ref, shift, summary }) {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { formatDuration, formatKilometers, formatTime, formatWeekdayDate } = useFormatters();
  const { startedAt, endedAt } = shift;
  const { route, isRouteComplete, leadCount, checkInCount, rank } = summary;
  const duration = formatDuration(floorToMinute(endedAt) - floorToMinute(startedAt));

  return (
    <View ref={ref} collapsable={false} testID="shift-summary-card" style={styles.capture}>
      <HeroCard>
        <View>
          <AppText variant="overline">
            {`${formatWeekdayDate(startedAt)} · ${formatTime(startedAt)}–${formatTime(endedAt)}`}
          </AppText>
          <View style={[styles.row, styles.duration]}>
            <AppText variant={containsChinese(duration) ? 'largeTitle' : 'display'}>
              {duration}
            </AppText>
            {rank === null ? null : <Badge tone="accent" label={t('summary.rank', { rank })} />}
          </View>
        </View>
        <SummaryRoute route={route} />
        {route.gaps.length > 0 ? <SummaryGaps gaps={route.gaps} /> : null}
        <StatRow
          items={[
            { label: t('common:metrics.leadCount'), value: leadCount },
            { label: t('stats.checkIns'), value: checkInCount },
            {
              label: t('stats.distance'),
              value: isRouteComplete ? formatKilometers(route.distanceM) : UNKNOWN_VALUE,
            },
          ]}
        />
        <SummaryFooter />
      </HeroCard>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  // Chat apps would fill transparent corners with black or white.
  capture: { backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  duration: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: spacing.xs },
  gaps: { flexWrap: 'wrap', rowGap: spacing.xs },
  noRoute: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  author: { flex: 1 },
});
