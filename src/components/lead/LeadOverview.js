// The top of Lead detail: intention, status, name, phone and progress.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIPELINE_STATUSES } from '../../../domain/lead/leadStatus.js';
import { isLongName } from '../../utils/longName.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { INTENTION_TONES } from '../../theme/tones.js';
import AppText from '../ui/AppText.js';
import Badge from '../ui/Badge.js';
import StepProgress from '../ui/StepProgress.js';
import LeadPhoneLine from './LeadPhoneLine.js';
import LeadStatusBadge from './LeadStatusBadge.js';

export default function LeadOverview({ lead }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const { intention, status } = lead;

  return (
    <View>
      <View style={styles.badges}>
        <Badge label={t('intentionLevel', { intention })} tone={INTENTION_TONES[intention]} />
        <LeadStatusBadge status={status} />
      </View>
      <AppText role="heading" variant={isLongName(lead.name) ? 'title' : 'largeTitle'}>
        {lead.name}
      </AppText>
      <LeadPhoneLine lead={lead} />
      <StepProgress
        steps={PIPELINE_STATUSES.map((step) => t(`common:leadStatus.${step}`))}
        currentIndex={PIPELINE_STATUSES.indexOf(status)}
        style={styles.progress}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.sm },
  progress: { marginTop: spacing.xs },
});
