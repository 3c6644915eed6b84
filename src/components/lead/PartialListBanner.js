// Says that the server may have leads that the list does not show.

import { useTranslation } from 'react-i18next';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Banner from '../ui/Banner.js';

export default function PartialListBanner() {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);

  return (
    <Banner
      tone="neutral"
      icon="phone-portrait-outline"
      title={t('list.partialTitle')}
      message={t('list.partialMessage')}
      style={styles.banner}
    />
  );
}

const createStyles = ({ spacing }) => ({
  banner: { marginVertical: spacing.xs },
});
