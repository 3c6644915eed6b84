// A lead with the date of its next follow-up, its latest note and a call button.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCallLead } from '../../hooks/reminder/useCallLead.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import LeadRow from '../lead/LeadRow.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';

function DueCaption({ lead: { nextFollowUpAt, lastFollowUpNote } }) {
  const { t } = useTranslation('reminder');
  const { getDayOffset, formatDayTime } = useFormatters();
  const dayOffset = getDayOffset(nextFollowUpAt);
  const isOverdue = dayOffset < 0;

  return (
    <>
      <AppText variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
        {isOverdue ? t('due.overdue', { count: -dayOffset }) : formatDayTime(nextFollowUpAt)}
      </AppText>
      {lastFollowUpNote ? (
        <AppText variant="caption">{` · ${lastFollowUpNote.replace(/\s+/g, ' ')}`}</AppText>
      ) : null}
    </>
  );
}

export default function DueLeadRow({ lead }) {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const callLead = useCallLead();

  return (
    <LeadRow
      lead={lead}
      caption={<DueCaption lead={lead} />}
      action={
        <IconButton
          icon="call-outline"
          label={t('due.call', { name: lead.name })}
          onPress={() => callLead(lead)}
        />
      }
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
}
