// A check-in's photo with its time and distance. The sheet is open while `checkIn` is set.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext.js';
import { useCheckInPhoto } from '../../hooks/checkIn/useCheckInPhoto.js';
import { useFormatters } from '../../hooks/app/useFormatters.js';
import { useMemberNames } from '../../hooks/team/useMemberNames.js';
import { useStyles } from '../../hooks/ui/useStyles.js';
import LateUploadNote from '../app/LateUploadNote.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Sheet from '../ui/Sheet.js';
import CheckInStatus from './CheckInStatus.js';
import PhotoFrame from './PhotoFrame.js';

const PHOTO_HEIGHT_RATIO = 0.5;
const BACKDROP_BLUR_RADIUS = 12;

// The thumbnail is shown until the photo has loaded, and fills the frame around it.
function Photo({ checkIn }) {
  const { t } = useTranslation('checkIn');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { photo, isLoading, error, retry } = useCheckInPhoto(checkIn);

  return (
    <>
      <PhotoFrame height={height * PHOTO_HEIGHT_RATIO}>
        <Image
          aria-hidden
          source={{ uri: `data:image/jpeg;base64,${checkIn.thumbnail}` }}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Image
          accessible
          aria-label={t('photoLabel', { userName: checkIn.userName })}
          source={{ uri: `data:image/jpeg;base64,${photo ?? checkIn.thumbnail}` }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        {isLoading ? <ActivityIndicator size="large" color={colors.onMedia} /> : null}
      </PhotoFrame>
      {error ? (
        <Banner
          tone="warning"
          message={t('photoFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={retry}
        />
      ) : null}
    </>
  );
}

function PhotoDetails({ checkIn }) {
  const { t } = useTranslation('checkIn');
  const styles = useStyles(createStyles);
  const { formatDayTime, formatDistance } = useFormatters();

  return (
    <View style={styles.details}>
      {checkIn.photoPath === null ? (
        <Banner icon="image-outline" message={t('photoDeleted')} />
      ) : (
        <Photo checkIn={checkIn} />
      )}
      <View style={styles.caption}>
        <AppText variant="label">
          {t('caption', {
            time: formatDayTime(checkIn.createdAt),
            distance: formatDistance(checkIn.distanceM),
          })}
        </AppText>
        <CheckInStatus checkIn={checkIn} />
      </View>
      <LateUploadNote record={checkIn} />
    </View>
  );
}

export default function CheckInPhotoSheet({ checkIn, onClose }) {
  const getName = useMemberNames();
  if (!checkIn) return null;

  const userName = getName(checkIn.userId, checkIn.userName);
  return (
    <Sheet isOpen title={userName} message={checkIn.taskTitle} onClose={onClose}>
      <PhotoDetails checkIn={{ ...checkIn, userName }} />
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  details: { gap: spacing.md },
  backdrop: { opacity: 0.6 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
