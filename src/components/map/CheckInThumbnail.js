// The small photo that a check-in carries. It is null once the operator has deleted its user.

import { Image, View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Icon from '../ui/Icon.js';

export default function CheckInThumbnail({ checkIn, size, onLoad }) {
  const styles = useStyles(createStyles);
  const style = [styles.image, { width: size, height: size }];

  if (checkIn.thumbnail === null) {
    return (
      <View onLayout={onLoad} style={[style, styles.placeholder]}>
        <Icon name="image-outline" color="textSecondary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: `data:image/jpeg;base64,${checkIn.thumbnail}` }}
      // A marker's bitmap would capture the fade halfway.
      fadeDuration={0}
      onLoad={onLoad}
      testID="check-in-thumbnail"
      style={style}
    />
  );
}

const createStyles = ({ colors, radii }) => ({
  image: { borderRadius: radii.banner, backgroundColor: colors.surfaceInset },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
