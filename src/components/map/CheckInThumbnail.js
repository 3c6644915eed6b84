// The small photo that a check-in carries.

import { Image } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

export default function CheckInThumbnail({ checkIn, size, onLoad }) {
  const styles = useStyles(createStyles);

  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${checkIn.thumbnail}` }}
      // A marker's bitmap would capture the fade halfway.
      fadeDuration={0}
      onLoad={onLoad}
      testID="check-in-thumbnail"
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const createStyles = ({ colors, radii }) => ({
  image: { borderRadius: radii.banner, backgroundColor: colors.surfaceInset },
});
