// The project's lead with a searched `phone` that the list does not contain, whoever owns it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDuplicateCheck } from '../../hooks/lead/useDuplicateCheck.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import EmptyState from '../ui/EmptyState.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import DuplicateLeadCard from './DuplicateLeadCard.js';

/** Other props go to the empty state that is shown when no lead is found. */
export default function PhoneLookupResult({ phone, ...emptyStateProps }) {
  const { t } = useTranslation('lead');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { status, existingLead } = useDuplicateCheck({ phone, leadId: null });

  function openExistingLead() {
    Keyboard.dismiss();
    navigation.navigate('LeadDetail', { leadId: existingLead.id });
  }

  if (status === 'checking') return <SkeletonRows count={1} />;
  if (status === 'duplicate') {
    return <DuplicateLeadCard lead={existingLead} style={styles.card} onPress={openExistingLead} />;
  }
  const message = status === 'available' ? t('list.phoneNotFound') : t('list.phoneUnchecked');
  return <EmptyState {...emptyStateProps} message={message} />;
}

const createStyles = ({ spacing }) => ({
  card: { marginTop: spacing.md },
});
