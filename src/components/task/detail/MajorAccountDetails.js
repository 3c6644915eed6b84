// What the prospector entered about a major account.

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useMajorAccount } from '../../../hooks/task/useTask.js';
import { formatNumber } from '../../../utils/formatNumber.js';
import LoadError from '../../app/LoadError.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import DetailGrid from './DetailGrid.js';

export default function MajorAccountDetails({ task }) {
  const { t } = useTranslation('task');
  const { formatDay } = useFormatters();
  const { majorAccount, error, retry } = useMajorAccount(task.id);

  if (majorAccount === null) {
    return error ? (
      <LoadError isCompact error={error} onRetry={retry} />
    ) : (
      <SkeletonRows count={2} />
    );
  }

  return (
    <DetailGrid
      items={[
        { label: t('majorAccount.headcount'), value: formatNumber(majorAccount.headcount) },
        { label: t('majorAccount.owner'), value: task.assigneeNames[0] },
        { label: t('majorAccount.added'), value: formatDay(majorAccount.createdAt) },
        { label: t('majorAccount.contact'), value: majorAccount.contact, isFullWidth: true },
        { label: t('majorAccount.address'), value: majorAccount.address, isFullWidth: true },
        { label: t('majorAccount.notes'), value: majorAccount.notes, isFullWidth: true },
      ]}
    />
  );
}
