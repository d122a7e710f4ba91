import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { usePalette } from '@/theme';
import { Deferred } from './Deferred';

const CANVAS_SIZE = 800;
const RING_COUNT = 13;
const POINTS_PER_RING = 96;
const RING_SPACING = 23;

/** Returns a closed path: an ellipse distorted by two sine waves whose phase shifts per ring. */
function createRingPath(ringIndex: number): string {
  const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
    const angle = (pointIndex / POINTS_PER_RING) * 2 * Math.PI;
    const distortion =
      0.1 * Math.sin(3 * angle + ringIndex * 0.22) + 0.04 * Math.sin(5 * angle - ringIndex * 0.3);
    const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
    const x = CANVAS_SIZE / 2 + 1.15 * radius * Math.cos(angle);
    const y = CANVAS_SIZE / 2 + 0.85 * radius * Math.sin(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const RING_PATHS = Array.from({ length: RING_COUNT }, (_, ringIndex) => createRingPath(ringIndex));

/** A decorative topographic backdrop that fills its parent. */
export const ContourLines = memo(function ContourLines({
  placement,
}: {
  placement: 'center' | 'top' | 'corner';
}) {
  const palette = usePalette();
  return (
    <Deferred>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip]}>
        <View style={styles[placement]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
            {RING_PATHS.map((path, index) => (
              <Path
                key={index}
                d={path}
                fill="none"
                stroke={palette.accent}
                strokeWidth={index % 4 === 3 ? 1.8 : 1.1}
                strokeOpacity={0.2 * (1 - index / RING_COUNT)}
              />
            ))}
          </Svg>
        </View>
      </View>
    </Deferred>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  center: {
    position: 'absolute',
    top: -220,
    alignSelf: 'center',
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
  },
  top: { position: 'absolute', top: -228, alignSelf: 'center', width: 560, height: 560 },
  corner: { position: 'absolute', top: -220, right: -190, width: 480, height: 480 },
});
