// A place's or a scenario's leads and what came of them. The bar compares them with `topLeadCount`.

import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../utils/formatNumber.js';
import { joinCaption } from '../../utils/joinCaption.js';
import { preventLineBreaks } from '../../utils/preventLineBreaks.js';
import AppText from '../ui/AppText.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import Change from './Change.js';
import { describeChange, formatRowName } from './metrics.js';

export default function SourceRow({ row, topLeadCount, onPress }) {
  const { t } = useTranslation('ranking');
  const { leadCount, leadsPerPersonDay, change } = row;
  const name = formatRowName(t, row);
  const formatCount = (field) => t(`counts.${field}`, { count: row[field] });
  const figures = [
    leadsPerPersonDay !== null && t('leadsPerPersonDay', { rate: leadsPerPersonDay.toFixed(1) }),
    formatCount('visitCount'),
    formatCount('signingCount'),
  ].filter(Boolean);
  const labels = [name, formatCount('leadCount'), ...figures, describeChange(t, change)];

  return (
    <Row
      isCompact
      testID="source-row"
      aria-label={labels.filter(Boolean).join(', ')}
      title={name}
      titleTrailing={
        <>
          <Change change={change} />
          <AppText variant="section">{formatNumber(leadCount)}</AppText>
        </>
      }
      caption={joinCaption(figures.map(preventLineBreaks))}
      onPress={onPress}
    >
      <ProgressBar
        progress={leadCount && leadCount / topLeadCount}
        isMuted={leadCount < topLeadCount}
      />
    </Row>
  );
}
