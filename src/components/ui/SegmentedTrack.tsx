import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme';

const START_POINT = { x: 0, y: 0.5 };
const END_POINT = { x: 1, y: 0.5 };
const GAP_COLOR = 'transparent';
/** LinearGradient can read a location of exactly 0 as unset. */
const MIN_LOCATION = 1e-6;

interface SegmentedTrackProps {
  /** The filled part of each segment, from 0 to 1. */
  fractions: readonly number[];
  isSmall?: boolean;
}

/** A row of progress bars. It is one gradient with hard stops, so a list row pays for one view. */
export function SegmentedTrack({ fractions, isSmall = false }: SegmentedTrackProps) {
  const palette = usePalette();
  // Widths are relative to a segment's.
  const gapWidth = isSmall ? 0.25 : 0.09;
  const totalWidth = (fractions.length - 1) * (1 + gapWidth) + 1;
  const stops = fractions.flatMap((fraction, index) => {
    const start = index * (1 + gapWidth);
    const startColor = fraction > 0 ? palette.accent : palette.border;
    const endColor = fraction < 1 ? palette.border : palette.accent;
    const createEdge = (offset: number, ...colors: string[]) =>
      colors.map((color) => ({
        color,
        location: Math.max((start + offset) / totalWidth, MIN_LOCATION),
      }));
    return [
      ...createEdge(0, GAP_COLOR, startColor),
      ...(startColor === endColor ? [] : createEdge(fraction, startColor, endColor)),
      ...createEdge(1, endColor, GAP_COLOR),
    ];
  });
  return (
    <LinearGradient
      aria-hidden
      colors={[GAP_COLOR, GAP_COLOR, ...stops.map(({ color }) => color)]}
      locations={[0, 0, ...stops.map(({ location }) => location)]}
      start={START_POINT}
      end={END_POINT}
      style={isSmall ? styles.smallTrack : styles.track}
    />
  );
}

const styles = StyleSheet.create({ track: { height: 10 }, smallTrack: { width: 68, height: 10 } });
