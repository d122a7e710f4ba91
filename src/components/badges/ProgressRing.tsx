import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/theme';

const STROKE_WIDTH = 4;

interface ProgressRingProps {
  diameter: number;
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  color: string;
}

export function ProgressRing({ diameter, fraction, color }: ProgressRingProps) {
  const palette = usePalette();
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <Svg width={diameter} height={diameter} style={styles.ring}>
      <Circle {...circleProps} stroke={palette.border} />
      <Circle
        {...circleProps}
        stroke={color}
        strokeDasharray={[fraction * circumference, circumference]}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
