// The lead that already has the phone of a rejected one, and the action that merges the two.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useReservedLead } from '../../hooks/lead/useReservedLead.js';
import { useDuplicateMerge } from '../../hooks/queue/useUploadQueue.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import LoadError from '../app/LoadError.js';
import ExistingLeadRow from '../lead/ExistingLeadRow.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ErrorText from '../ui/ErrorText.js';
import SkeletonRows from '../ui/SkeletonRows.js';

export default function DuplicateLeadOffer({ entry, onMerged }) {
  const { t } = useTranslation('queue');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { lead, isLoading, error, retry } = useReservedLead(entry.payload);
  const merge = useDuplicateMerge(entry, onMerged);

  if (isLoading) return <SkeletonRows count={1} />;
  if (error) return <LoadError isCompact error={error} onRetry={retry} />;
  if (lead === null || lead.deleted)
    return <AppText variant="caption">{t('duplicate.deleted')}</AppText>;

  return (
    <>
      <ExistingLeadRow
        lead={lead}
        leading={null}
        style={styles.lead}
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
      />
      <ErrorText message={getErrorMessage(t, merge.error)} />
      <Button
        size="small"
        label={t('duplicate.merge')}
        isBusy={merge.isBusy}
        onPress={() => merge.run(lead)}
      />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  lead: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
});
