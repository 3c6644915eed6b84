// Says that the user's shift is running on another phone.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useOtherPhoneShift } from '../../hooks/shift/useOtherPhoneShift.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';

export default function OtherPhoneNotice() {
  const { t } = useTranslation('shift');
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const shift = useOtherPhoneShift();

  if (shift === null) return null;

  return (
    <Banner
      tone="info"
      icon="phone-portrait-outline"
      title={t('otherPhone.title')}
      message={t('otherPhone.message', { time: formatTime(shift.startedAt) })}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginTop: spacing.sm },
});
