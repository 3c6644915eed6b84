// A task's check-ins. A row opens its photo.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTaskCheckIns } from '../../../hooks/checkIn/useCheckIns.js';
import { useFormatters } from '../../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../../hooks/team/useMemberNames.js';
import LateUploadNote from '../../app/LateUploadNote.js';
import LoadError from '../../app/LoadError.js';
import CheckInPhotoSheet from '../../checkIn/CheckInPhotoSheet.js';
import CheckInStatus from '../../checkIn/CheckInStatus.js';
import CheckInThumbnail from '../../map/CheckInThumbnail.js';
import EmptyState from '../../ui/EmptyState.js';
import Row from '../../ui/Row.js';
import SectionHeader from '../../ui/SectionHeader.js';
import SkeletonRows from '../../ui/SkeletonRows.js';
import TextLink from '../../ui/TextLink.js';

const THUMBNAIL_SIZE = 64;

export default function TaskCheckIns({ task }) {
  const { t } = useTranslation('checkIn');
  const { formatDayTime, formatDistance } = useFormatters();
  const { checkIns, hasMore, loadMore, isLoading, error, retry } = useTaskCheckIns(task.id);
  const getName = useMemberNames();
  const [selectedId, setSelectedId] = useState(null);

  function renderEmptyList() {
    if (isLoading) return <SkeletonRows count={1} />;
    if (error) return <LoadError isCompact error={error} onRetry={retry} />;
    return (
      <EmptyState
        isCompact
        illustration="camera"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('list.title')} />
      {checkIns.length === 0 ? renderEmptyList() : null}
      {checkIns.map((checkIn) => (
        <Row
          key={checkIn.id}
          leading={<CheckInThumbnail checkIn={checkIn} size={THUMBNAIL_SIZE} />}
          title={getName(checkIn.userId, checkIn.userName)}
          caption={t('caption', {
            time: formatDayTime(checkIn.createdAt),
            distance: formatDistance(checkIn.distanceM),
          })}
          footnote={<LateUploadNote record={checkIn} />}
          onPress={() => setSelectedId(checkIn.id)}
        >
          <CheckInStatus checkIn={checkIn} />
        </Row>
      ))}
      {hasMore ? <TextLink label={t('list.showEarlier')} onPress={loadMore} /> : null}
      <CheckInPhotoSheet
        checkIn={checkIns.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}
