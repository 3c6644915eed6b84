// How many leads of the project, or of `teamId`, are in each status now. A tile opens that list.

import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ERP_STATUSES } from '../../../domain/lead/leadStatus.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useStatusCounts } from '../../hooks/lead/useStatusCounts.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { LEAD_STATUS_TONES } from '../../theme/tones.js';
import LoadError from '../app/LoadError.js';
import { UNKNOWN_VALUE } from '../ranking/metrics.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import SectionHeader from '../ui/SectionHeader.js';
import Stat from '../ui/Stat.js';

const STATUS_GROUPS = { onSite: ERP_STATUSES, field: ['new', 'contacted', 'lost'] };
const MIN_TILE_WIDTH = 84;

function StatusTile({ status, count, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const label = t(`leadStatus.${status}`);

  return (
    <Card
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Stat label={label} value={count} color={tones[LEAD_STATUS_TONES[status]].color} />
    </Card>
  );
}

export default function StatusSection({ teamId, onOpenStatus }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const { countsByStatus, error, retry } = useStatusCounts(teamId);

  return (
    <View>
      <SectionHeader title={t('statuses.title')} />
      {countsByStatus === null && error ? (
        <LoadError isCompact error={error} onRetry={retry} />
      ) : (
        Object.entries(STATUS_GROUPS).map(([groupName, statuses]) => (
          <View key={groupName} style={styles.group}>
            <AppText variant="overline" style={styles.groupName}>
              {t(`statuses.${groupName}`)}
            </AppText>
            {statuses.map((status) => (
              <StatusTile
                key={status}
                status={status}
                count={countsByStatus?.[status] ?? UNKNOWN_VALUE}
                onPress={() => onOpenStatus(status)}
              />
            ))}
          </View>
        ))
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: 6 },
  groupName: { width: '100%' },
  tile: { flexGrow: 1, paddingVertical: 10, paddingLeft: spacing.md, paddingRight: 2 },
});
