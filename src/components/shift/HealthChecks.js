// The overall result of Tracking health, then each check.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useActivityChecks, useSettingChecks } from '../../hooks/shift/useTrackingHealth.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import LoadError from '../app/LoadError.js';
import Banner from '../ui/Banner.js';
import ErrorText from '../ui/ErrorText.js';
import SkeletonRows from '../ui/SkeletonRows.js';
import HealthCheckRow from './HealthCheckRow.js';
import { isCheckFailing } from './healthTones.js';

function HealthSummary({ checks }) {
  const { t } = useTranslation('shift');
  const count = checks.filter(isCheckFailing).length;

  return count === 0 ? (
    <Banner tone="success" icon="shield-checkmark-outline" title={t('health.allPassing')} />
  ) : (
    <Banner tone="warning" icon="warning-outline" title={t('health.failing', { count })} />
  );
}

export default function HealthChecks() {
  const { t } = useTranslation('shift');
  const navigation = useNavigation();
  const { formatAge, formatTime } = useFormatters();
  const { checks, isLoading, error, retry, repair } = useSettingChecks();
  const { now, fixCheck, uploadCheck, restartTracking } = useActivityChecks();

  if (isLoading) return <SkeletonRows count={6} />;
  if (error) return <LoadError isCompact error={error} onRetry={retry} />;

  const formatTimes = ({ occurredAt }) =>
    occurredAt === null ? {} : { age: formatAge(occurredAt, now), time: formatTime(occurredAt) };

  return (
    <>
      <HealthSummary checks={[...checks, fixCheck, uploadCheck]} />
      <ErrorText message={getErrorMessage(t, repair.error)} />
      {checks.map((check) => (
        <HealthCheckRow
          key={check.id}
          check={check}
          actionLabel={
            check.state === 'undetermined' ? t('health.allow') : t('common:actions.settings')
          }
          onAction={() => repair.run(check)}
        />
      ))}
      <HealthCheckRow
        check={fixCheck}
        values={{ ...formatTimes(fixCheck), accuracyM: Math.round(fixCheck.accuracyM) }}
        actionLabel={t('health.restart')}
        onAction={fixCheck.state === 'storageFull' ? null : restartTracking}
      />
      <HealthCheckRow
        check={uploadCheck}
        values={formatTimes(uploadCheck)}
        actionLabel={t('health.review')}
        onAction={() => navigation.navigate('UploadQueue')}
      />
    </>
  );
}
