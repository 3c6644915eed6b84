// A lead's open booking, with the buttons that move and cancel it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isNoShow } from '../../../domain/visit/booking.js';
import { useClockValue } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useCancelVisit } from '../../hooks/visit/useBookingActions.js';
import { describeVisit } from '../../utils/describeVisit.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import Card from '../ui/Card.js';
import ConfirmSheet from '../ui/ConfirmSheet.js';
import BookVisitButton from './BookVisitButton.js';

export default function BookingCard({ lead }) {
  const { t } = useTranslation('visit');
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const isMissed = useClockValue((nowMs) => isNoShow(lead, nowMs));
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useCancelVisit(lead, () => setIsConfirming(false));
  const visit = { visitAt: lead.bookedVisitAt, partySize: lead.bookedPartySize };
  const description = describeVisit(visit, { t, formatters });

  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="overline" color={isMissed ? 'danger' : 'accentText'}>
          {t(isMissed ? 'noShow' : 'card.expected')}
        </AppText>
        <AppText variant="rowTitle">{description}</AppText>
      </View>
      <ButtonRow>
        <BookVisitButton lead={lead} size="small" label={t(isMissed ? 'rebook' : 'card.move')} />
        <Button
          variant="outline"
          size="small"
          label={t('card.cancel')}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isDanger
        isOpen={isConfirming}
        title={t('cancellation.title')}
        message={description}
        confirmLabel={t('cancellation.confirm')}
        cancelLabel={t('cancellation.keep')}
        isBusy={cancellation.isBusy}
        error={getErrorMessage(t, cancellation.error)}
        onConfirm={cancellation.run}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  text: { gap: 2 },
});
