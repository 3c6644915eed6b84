// Confirms the photo, then follows the saved check-in until it is uploaded or rejected.

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useScreenBack } from '../../hooks/app/useScreenBack.js';
import { useOwnCheckIns } from '../../hooks/checkIn/useCheckIns.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import { getErrorMessage } from '../../utils/errorMessage.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import ButtonRow from '../ui/ButtonRow.js';
import ErrorText from '../ui/ErrorText.js';
import Sheet from '../ui/Sheet.js';
import SuccessSheet from '../ui/SuccessSheet.js';
import CheckInFrame from './CheckInFrame.js';
import CheckInStatus from './CheckInStatus.js';
import PhotoFrame from './PhotoFrame.js';

function ResultSheet({ checkIn, onClose }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles(createStyles);
  const { formatDistance, formatTime } = useFormatters();

  if (checkIn.status === 'rejected') {
    return (
      <Sheet
        isOpen
        title={t('summaries.rejected')}
        message={getErrorMessage(t, checkIn.rejection)}
        footer={<Button label={t('common:actions.done')} onPress={onClose} />}
        onClose={onClose}
      />
    );
  }

  return (
    <SuccessSheet
      isOpen
      title={t('success.title')}
      message={t('caption', {
        time: formatTime(checkIn.createdAt),
        distance: formatDistance(checkIn.distanceM),
      })}
      onClose={onClose}
    >
      <View style={styles.status}>
        <CheckInStatus checkIn={checkIn} />
        <AppText variant="caption" align="center">
          {t(`success.${checkIn.status}`)}
        </AppText>
      </View>
    </SuccessSheet>
  );
}

/** `draft` is the result of `useCheckInDraft`. */
export default function ReviewStep({ task, draft }) {
  const { t } = useTranslation('checkIn');
  const navigation = useNavigation();
  const { checkInId, photo, positionError, discardPhoto, submission, isSaved } = draft;
  const checkIn = useOwnCheckIns(task.id).find(({ id }) => id === checkInId);
  const isLocked = submission.isBusy || isSaved;

  function retakePhoto() {
    submission.clearError();
    discardPhoto();
  }

  // Leaving deletes the camera's file, which the submission is still reading.
  usePreventRemove(submission.isBusy, noop);
  useScreenBack(isLocked ? null : retakePhoto);

  const footer = (
    <>
      <ErrorText
        message={getErrorMessage(t, isSaved ? null : (positionError ?? submission.error))}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('review.retake')}
          isDisabled={isLocked}
          onPress={retakePhoto}
        />
        <Button
          label={t('action')}
          isBusy={submission.isBusy}
          isDisabled={isSaved || positionError !== null}
          onPress={() => submission.run()}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <CheckInFrame task={task} step="review" footer={footer}>
        <PhotoFrame>
          <Image
            accessible
            aria-label={t('review.photoLabel')}
            source={{ uri: photo.uri }}
            style={StyleSheet.absoluteFill}
          />
        </PhotoFrame>
        <AppText color="textSecondary" align="center">
          {t('review.hint')}
        </AppText>
      </CheckInFrame>
      {isSaved && checkIn ? (
        <ResultSheet checkIn={checkIn} onClose={() => navigation.goBack()} />
      ) : null}
    </>
  );
}

const createStyles = ({ spacing }) => ({
  status: { alignItems: 'center', gap: spacing.sm },
});
