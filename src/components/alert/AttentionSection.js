// The alerts on a supervisor's Home, most urgent first.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlerts } from '../../hooks/alert/useAlerts.js';
import Badge from '../ui/Badge.js';
import EmptyState from '../ui/EmptyState.js';
import ErrorState from '../ui/ErrorState.js';
import IconCircle from '../ui/IconCircle.js';
import Row from '../ui/Row.js';
import SectionHeader from '../ui/SectionHeader.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import TextLink from '../ui/TextLink.js';
import AlertRow from './AlertRow.js';

const COLLAPSED_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

function AlertList({ alerts, alertCount, evaluatedAt, dismissAlert, rowLimit, setRowLimit }) {
  const { t } = useTranslation('alert');
  const visibleAlerts = alerts.slice(0, rowLimit);
  const nextRowCount = Math.min(PAGE_ROW_COUNT, alertCount - visibleAlerts.length);

  return (
    <>
      {visibleAlerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} now={evaluatedAt} onDismiss={dismissAlert} />
      ))}
      <View style={styles.links}>
        {nextRowCount > 0 ? (
          <TextLink
            label={t('showMore', { rowCount: nextRowCount })}
            onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          />
        ) : null}
        {visibleAlerts.length > COLLAPSED_ROW_COUNT ? (
          <TextLink label={t('showLess')} onPress={() => setRowLimit(COLLAPSED_ROW_COUNT)} />
        ) : null}
      </View>
    </>
  );
}

function AttentionContent({ isOffline, hasFailed, retry, ...listProps }) {
  const { t } = useTranslation('alert');

  if (isOffline) {
    return (
      <EmptyState
        isCompact
        illustration="offline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (hasFailed) return <ErrorState isCompact onRetry={retry} />;
  if (listProps.alerts === null) return <SkeletonRows count={2} />;
  if (listProps.alertCount > 0) return <AlertList {...listProps} />;
  return (
    <Row
      leading={<IconCircle icon="checkmark" tone="success" />}
      title={t('empty.title')}
      caption={t('empty.message')}
    />
  );
}

export default function AttentionSection() {
  const { t } = useTranslation('alert');
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  // The next page is read ahead, so that it shows at once.
  const result = useAlerts({ leadLimit: rowLimit + PAGE_ROW_COUNT });
  const alertCount = result.hasFailed ? 0 : result.alertCount;

  return (
    <View>
      <SectionHeader
        title={t('title')}
        trailing={alertCount > 0 ? <Badge tone="accent" label={String(alertCount)} /> : null}
      />
      <AttentionContent {...result} rowLimit={rowLimit} setRowLimit={setRowLimit} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
