// Tells an assignee that the task's window passed without their check-in.

import { useTranslation } from 'react-i18next';

import { useCheckInState } from '../../../hooks/checkIn/useCheckInState.js';
import { useStyles } from '../../../hooks/ui/useStyles.js';
import Banner from '../../ui/Banner.js';

export default function MissedCheckInNotice({ task }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles(createStyles);
  const { isMissed } = useCheckInState(task);

  if (!isMissed) return null;
  return (
    <Banner
      tone="danger"
      icon="time-outline"
      title={t('missed')}
      message={t('errors.windowEnded')}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginBottom: spacing.md },
});
