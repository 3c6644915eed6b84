// The lead that already has the typed phone number.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ExistingLeadRow from './ExistingLeadRow.js';

export default function DuplicateLeadCard({ lead, onPress }) {
  const { t } = useTranslation('leads');

  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="label" weight="semibold" color="warning">
        {t('duplicate.title')}
      </AppText>
      <ExistingLeadRow lead={lead} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: -8, paddingBottom: 2 },
});
