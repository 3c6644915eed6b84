// Books or moves a visit. Choosing the party size saves, so a booking takes at most four taps.

import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PARTY_SIZE, hasOpenBooking } from '../../../domain/visit/booking.js';
import { getInitialVisitAt } from '../../../domain/visit/visitSlots.js';
import { useNow, useToday } from '../../hooks/app/useClock.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { useBookVisit } from '../../hooks/visit/useBookingActions.js';
import { formatPartySize, formatVisitTime } from '../../utils/describeVisit.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';
import Sheet from '../ui/Sheet.js';
import VisitTimeField from './VisitTimeField.js';

const PARTY_SIZES = range(1, MAX_PARTY_SIZE + 1);

/** `bookedSize` is null for a new booking. */
function PartySizeButtons({ bookedSize, onSelect }) {
  const { t } = useTranslation('visit');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.partySizes}>
      {PARTY_SIZES.map((partySize) => (
        <Button
          key={partySize}
          variant={[null, partySize].includes(bookedSize) ? 'accent' : 'outline'}
          label={partySize === MAX_PARTY_SIZE ? `${partySize}+` : String(partySize)}
          aria-label={t('sheet.bookFor', { party: formatPartySize(t, partySize) })}
          onPress={() => onSelect(partySize)}
          style={styles.partySize}
        />
      ))}
    </View>
  );
}

function OpenBookVisitSheet({ lead, onClose }) {
  const { t } = useTranslation('visit');
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const today = useToday();
  const nowMs = useNow();
  const [visitAt, setVisitAt] = useState(() => getInitialVisitAt(lead, { today, nowMs }));
  const booking = useBookVisit(lead, onClose);

  function changeVisitAt(nextVisitAt) {
    booking.clearError();
    setVisitAt(nextVisitAt);
  }

  const footer = (
    <>
      <View>
        <AppText variant="rowTitle">{formatVisitTime(formatters, visitAt)}</AppText>
        <AppText variant="caption">{t('sheet.partyPrompt')}</AppText>
      </View>
      <ErrorText message={getErrorMessage(t, booking.error)} />
      <PartySizeButtons
        bookedSize={hasOpenBooking(lead) ? lead.bookedPartySize : null}
        onSelect={(partySize) => booking.run({ visitAt, partySize })}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      title={t('sheet.title', { name: lead.name })}
      footer={footer}
      contentStyle={styles.fields}
      onClose={onClose}
    >
      <VisitTimeField value={visitAt} onChange={changeVisitAt} />
    </Sheet>
  );
}

export default function BookVisitSheet({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenBookVisitSheet {...sheetProps} /> : null;
}

const createStyles = ({ spacing }) => ({
  fields: { gap: spacing.md },
  partySizes: { flexDirection: 'row', gap: spacing.sm },
  partySize: { flex: 1, paddingHorizontal: 0 },
});
