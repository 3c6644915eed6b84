// What waits on the phone for the update.

import { useTranslation } from 'react-i18next';

import { useUnsentSummary } from '../../hooks/queue/useQueuedItems.js';
import FactList from '../shift/FactList.js';
import Card from '../ui/Card.js';

function getText(t, { recordCount: count, hasRoute }) {
  const message = t('saved.message');
  if (count > 0) {
    const title = hasRoute ? t('saved.recordsAndRoute', { count }) : t('saved.records', { count });
    return { title, message };
  }
  if (hasRoute) return { title: t('saved.route'), message };
  return { title: t('uploaded.title'), message: t('uploaded.message') };
}

export default function SavedRecordsCard() {
  const { t } = useTranslation('update');
  const text = getText(t, useUnsentSummary());

  return (
    <Card>
      <FactList facts={[{ icon: 'shield-checkmark-outline', tone: 'success', ...text }]} />
    </Card>
  );
}
