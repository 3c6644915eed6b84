// A pulsing dot that marks live data.

import { useTheme } from '../../context/ThemeContext.js';
import Pulse from './Pulse.js';

const DIAMETER = 7;

export default function LiveDot({ tone = 'success' }) {
  const { radii, tones } = useTheme();

  return (
    <Pulse
      style={{
        width: DIAMETER,
        height: DIAMETER,
        borderRadius: radii.full,
        backgroundColor: tones[tone].color,
      }}
    />
  );
}
