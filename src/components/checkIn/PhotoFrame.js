// The dark, rounded surround of the camera preview and of photos.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';

export default function PhotoFrame({ height, children }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const createStyles = ({ colors, radii }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.mediaBackground,
  },
});
