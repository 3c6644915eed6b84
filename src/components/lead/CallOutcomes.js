// One card per call outcome. Its caption says what the tap, `onSelect(outcome)`, will set.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCallOutcomes } from '../../../domain/lead/callOutcome.js';
import { useSession } from '../../context/SessionContext.js';
import { useNow, useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useIsLargeText } from '../../hooks/ui/useIsLargeText.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Field from '../ui/Field.js';
import Icon from '../ui/Icon.js';

const ICONS = {
  noAnswer: 'volume-mute-outline',
  callLater: 'time-outline',
  notInterested: 'close-circle-outline',
};

export default function CallOutcomes({ subject, nextAt, onSelect }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { formatDayTime } = useFormatters();
  const { userId } = useSession();
  const nowMs = useNow();
  const todayStartAt = useToday().startAt;
  const outcomes = listCallOutcomes({ subject, userId, nextAt, nowMs, todayStartAt });

  function getCaption(outcome) {
    if (outcome.nextAt !== null) return formatDayTime(outcome.nextAt);
    return t(outcome.marksLost ? 'followUp.marksLost' : 'followUp.noNextDate');
  }

  return (
    <Field label={t('followUp.outcomesHint')}>
      <View style={isLargeText ? styles.column : styles.row}>
        {outcomes.map((outcome) => (
          <Card
            key={outcome.name}
            style={[styles.card, !isLargeText && styles.rowCell]}
            onPress={() => onSelect(outcome)}
          >
            <Icon name={ICONS[outcome.name]} />
            <AppText variant="label" align="center">
              {t(`followUp.outcomes.${outcome.name}`)}
            </AppText>
            <AppText variant="footnote" color="textSecondary" align="center">
              {getCaption(outcome)}
            </AppText>
          </Card>
        ))}
      </View>
    </Field>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  rowCell: { flex: 1 },
  card: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
});
