// The lead that already has the typed phone number.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../context/SessionContext.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import LeadRow from './LeadRow.js';

export default function DuplicateLeadCard({ lead, onPress }) {
  const { t } = useTranslation('leads');
  const { profile } = useSession();
  const { formatDate } = useFormatters();
  const caption = t('duplicate.caption', {
    ownerName: lead.ownerId === profile.id ? t('you') : lead.ownerName,
    date: formatDate(lead.createdAt),
  });

  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="label" weight="semibold" color="warning">
        {t('duplicate.title')}
      </AppText>
      <LeadRow lead={lead} caption={caption} hasDivider={false} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: -8, paddingBottom: 2 },
});
