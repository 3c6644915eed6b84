// Home's section of the user's customers who visited, subscribed or signed. An item stays until it
// is opened or cleared, and the section is absent without an unseen stage.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useUnseenStages } from '../../hooks/reminder/useUnseenStages.js';
import LeadRow from '../lead/LeadRow.js';
import LeadStatusBadge from '../lead/LeadStatusBadge.js';
import SectionHeader from '../ui/SectionHeader.js';
import TextLink from '../ui/TextLink.js';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

export default function UnseenStagesSection() {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { formatDayTime } = useFormatters();
  const { unseenStages, markLeadsSeen } = useUnseenStages();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleItems = unseenStages.slice(0, rowCount);
  if (unseenStages.length === 0) return null;

  function openLead(lead) {
    navigation.navigate('LeadDetail', { leadId: lead.id });
    markLeadsSeen([lead]);
  }

  return (
    <View>
      <SectionHeader
        title={t('unseenStages.title')}
        actionLabel={t('unseenStages.clear')}
        onAction={() => markLeadsSeen(visibleItems.map((item) => item.lead))}
      />
      {visibleItems.map(({ lead, stage, occurredAt }) => (
        <LeadRow
          key={lead.id}
          lead={lead}
          caption={t(`unseenStages.stages.${stage}`, { time: formatDayTime(occurredAt) })}
          trailing={<LeadStatusBadge status={stage} />}
          onPress={() => openLead(lead)}
        />
      ))}
      {unseenStages.length > rowCount ? (
        <TextLink
          label={t('unseenStages.more', { total: unseenStages.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      ) : null}
    </View>
  );
}
