// A shift keeps recording behind the Update screen, so the screen says so and can stop it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveShift, useStopShift, useTrackingState } from '../../hooks/shift/useTracking.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import FactList from '../shift/FactList.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';

/** `problem` is what keeps the tracker from reading the location, or null. */
function getShiftFact(t, problem) {
  if (problem === null) {
    return { tone: 'accent', title: t('update:shift.title'), message: t('update:shift.message') };
  }
  return {
    tone: 'danger',
    title: t(`warnings.${problem}.title`),
    message: t(`warnings.${problem}.message`),
  };
}

export default function RunningShiftCard() {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const shift = useActiveShift();
  const problem = useTrackingState((state) => state.problem);
  const [isConfirming, setIsConfirming] = useState(false);
  const stop = useStopShift(() => setIsConfirming(false));

  if (shift === null) return null;
  return (
    <Card style={styles.card}>
      <FactList facts={[{ icon: 'location-outline', ...getShiftFact(t, problem) }]} />
      <Button variant="outline" label={t('hero.stop')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('stop.title')}
        message={t('update:shift.stopMessage')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.cancel')}
        isBusy={stop.isBusy}
        error={getErrorMessage(t, stop.error)}
        onConfirm={stop.run}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
});
