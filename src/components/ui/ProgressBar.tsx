import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '@/theme';

interface ProgressTrackProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
}

/** A bar without accessibility semantics, for use where adjacent text states the progress. */
export function ProgressTrack({ fraction, style, ...viewProps }: ProgressTrackProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.track, style]}>
      {fraction > 0 && <View style={[styles.fill, { width: `${fraction * 100}%` }]} />}
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  return (
    <ProgressTrack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      fraction={fraction}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 4, overflow: 'hidden', backgroundColor: palette.border },
  fill: { height: '100%', backgroundColor: palette.accent },
}));
