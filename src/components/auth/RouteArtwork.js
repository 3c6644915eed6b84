// The picture on Sign-in: a day's route through city blocks. It fills the height that is left.

import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext.js';
import HeroCard from '../ui/HeroCard.js';

const BLOCK = { width: 60, height: 46, streetWidth: 10 };
const BLOCK_ORIGINS = range(-2, 8).flatMap((column) =>
  range(-2, 8).map((row) => ({
    x: column * BLOCK.width + BLOCK.streetWidth / 2,
    y: row * BLOCK.height + BLOCK.streetWidth / 2,
  })),
);
const ROUTE_PATH = 'M60 138H120V92H180V138H240V92H286';
const STOPS = [
  { cx: 60, cy: 138 },
  { cx: 150, cy: 92 },
  { cx: 210, cy: 138 },
];
const ROUTE_END = { cx: 286, cy: 92 };

export default function RouteArtwork() {
  const { colors } = useTheme();

  return (
    <HeroCard style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 346 230" preserveAspectRatio="xMidYMid slice">
          <G transform="rotate(-9 173 115)">
            {BLOCK_ORIGINS.map(({ x, y }) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={BLOCK.width - BLOCK.streetWidth}
                height={BLOCK.height - BLOCK.streetWidth}
                rx={6}
                fill={colors.onMedia}
                fillOpacity={0.06}
              />
            ))}
            <Path
              d={ROUTE_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={4}
              strokeLinejoin="round"
            />
            {STOPS.map((stop) => (
              <Circle key={stop.cx} {...stop} r={5} fill={colors.onMedia} />
            ))}
            <Circle {...ROUTE_END} r={28} fill={colors.accent} fillOpacity={0.14} />
            <Circle {...ROUTE_END} r={17} fill={colors.accent} fillOpacity={0.28} />
            <Circle
              {...ROUTE_END}
              r={8}
              fill={colors.accent}
              stroke={colors.onMedia}
              strokeWidth={2}
            />
          </G>
        </Svg>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 120, maxHeight: 260, overflow: 'hidden' },
});
