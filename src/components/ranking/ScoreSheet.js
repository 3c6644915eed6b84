// Explains the score and the tie-break.

import { useTranslation } from 'react-i18next';

import { COUNT_FIELDS, SCORE_WEIGHTS } from '../../../domain/ranking/ranking.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import Sheet from '../ui/Sheet.js';
import { METRIC_TONES } from './metrics.js';

const METRIC_ICONS = {
  leadCount: 'person-add-outline',
  visitCount: 'business-outline',
  subscriptionCount: 'key-outline',
  signingCount: 'ribbon-outline',
};

export default function ScoreSheet({ isOpen, onClose }) {
  const { t } = useTranslation('ranking');
  const styles = useStyles(createStyles);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('score.title')}
      message={t('score.tieBreak')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('common:actions.done')} onPress={onClose} />}
    >
      {COUNT_FIELDS.map((field) => (
        <Row
          key={field}
          accessible
          leading={<IconCircle icon={METRIC_ICONS[field]} tone={METRIC_TONES[field]} />}
          title={t(`score.activities.${field}`)}
          trailing={
            <AppText variant="rowTitle">
              {t('score.points', { count: SCORE_WEIGHTS[field] })}
            </AppText>
          }
        />
      ))}
      <AppText variant="caption" style={styles.note}>
        {t('score.credit')}
      </AppText>
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  note: { marginTop: spacing.lg },
});
