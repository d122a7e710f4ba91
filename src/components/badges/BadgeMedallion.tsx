import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';
import type { BadgeStatus } from '@/domain/advancement/badgeProgress';
import { SIZES, useToneColors, type Tone } from '@/theme';
import { ICON_BY_BADGE_ID } from './badgeIcons';

export const TONE_BY_BADGE_STATUS: Record<BadgeStatus, Tone> = {
  earned: 'success',
  required: 'info',
  satisfied: 'warning',
  elective: 'secondary',
};

const LARGE_DIAMETER = 52;

interface BadgeMedallionProps {
  badgeId: string;
  tone?: Tone;
  isLarge?: boolean;
}

export function BadgeMedallion({ badgeId, tone = 'accent', isLarge = false }: BadgeMedallionProps) {
  const { foreground, surface } = useToneColors(tone);
  const Icon = ICON_BY_BADGE_ID[badgeId] ?? Award;
  const diameter = isLarge ? LARGE_DIAMETER : SIZES.tile;
  return (
    <View
      aria-hidden
      style={[
        styles.medallion,
        { width: diameter, height: diameter, borderColor: foreground, backgroundColor: surface },
      ]}
    >
      {isLarge && <View style={[styles.innerRing, { borderColor: foreground }]} />}
      <Icon size={diameter * 0.46} strokeWidth={1.8} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: LARGE_DIAMETER,
  },
  innerRing: {
    position: 'absolute',
    inset: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: LARGE_DIAMETER,
  },
});
