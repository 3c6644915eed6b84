// The lead that already has the typed phone number.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLiveRegion } from '../../hooks/ui/useLiveRegion.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ExistingLeadRow from './ExistingLeadRow.js';

export default function DuplicateLeadCard({ lead, onPress, style }) {
  const { t } = useTranslation('lead');
  const liveRegionProps = useLiveRegion(t('duplicate.title'));

  return (
    <Card {...liveRegionProps} style={[styles.card, style]}>
      <AppText variant="label" weight="semibold" color="warning">
        {t('duplicate.title')}
      </AppText>
      <ExistingLeadRow lead={lead} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
});
