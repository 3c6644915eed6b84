// Home's section of the user's customers who visited, subscribed or signed. An item stays until it
// is opened or cleared, and the section is absent without news.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useNews } from '../../hooks/reminder/useNews.js';
import LeadRow from '../lead/LeadRow.js';
import LeadStatusBadge from '../lead/LeadStatusBadge.js';
import SectionHeader from '../ui/SectionHeader.js';
import TextLink from '../ui/TextLink.js';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

export default function NewsSection() {
  const { t } = useTranslation('reminder');
  const navigation = useNavigation();
  const { formatDayTime } = useFormatters();
  const { newsItems, markLeadsSeen } = useNews();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleItems = newsItems.slice(0, rowCount);
  if (newsItems.length === 0) return null;

  function openLead(lead) {
    navigation.navigate('LeadDetail', { leadId: lead.id });
    markLeadsSeen([lead]);
  }

  return (
    <View>
      <SectionHeader
        title={t('news.title')}
        actionLabel={t('news.clear')}
        onAction={() => markLeadsSeen(visibleItems.map((item) => item.lead))}
      />
      {visibleItems.map(({ lead, stage, occurredAt }) => (
        <LeadRow
          key={lead.id}
          lead={lead}
          caption={t(`news.stages.${stage}`, { time: formatDayTime(occurredAt) })}
          trailing={<LeadStatusBadge status={stage} />}
          onPress={() => openLead(lead)}
        />
      ))}
      {newsItems.length > rowCount ? (
        <TextLink
          label={t('news.more', { total: newsItems.length - rowCount })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      ) : null}
    </View>
  );
}
