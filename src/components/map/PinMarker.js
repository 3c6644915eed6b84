// An accent pin whose tip is on `point`. It shows an Ionicons `icon`, or a dot.

import { View } from 'react-native';

import { useStyles } from '../../hooks/ui/useStyles.js';
import Icon from '../ui/Icon.js';
import MapMarker from './MapMarker.js';

const HEAD_SIZE = 32;
const STEM_HEIGHT = 10;
// Google Maps positions a marker by `anchor`, and Apple Maps by `centerOffset`.
const TIP_ANCHOR = { x: 0.5, y: 1 };
const TIP_OFFSET = { x: 0, y: -(HEAD_SIZE + STEM_HEIGHT) / 2 };

export default function PinMarker({ icon, ...markerProps }) {
  const styles = useStyles(createStyles);

  return (
    <MapMarker anchor={TIP_ANCHOR} centerOffset={TIP_OFFSET} redrawKey={icon} {...markerProps}>
      <View style={styles.head}>
        <Icon name={icon ?? 'ellipse'} size={icon ? 16 : 10} color="onAccent" />
      </View>
      <View style={styles.stem} />
    </MapMarker>
  );
}

const createStyles = ({ colors, radii }) => ({
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  stem: { width: 2, height: STEM_HEIGHT, alignSelf: 'center', backgroundColor: colors.textPrimary },
});
