import Award from 'lucide-react-native/icons/award';
import { StyleSheet, View } from 'react-native';
import { getBadge } from '@/catalogue';
import type { BadgeStatus } from '@/domain/advancement/badgeProgress';
import { SIZES, useToneColors, type Tone } from '@/theme';
import { Deferred } from '../ui/Deferred';
import { ICON_BY_BADGE_ID } from './badgeIcons';
import { ProgressRing } from './ProgressRing';

export const TONE_BY_BADGE_STATUS: Record<BadgeStatus, Tone> = {
  earned: 'success',
  required: 'info',
  satisfied: 'warning',
  elective: 'secondary',
};

function getCategoryTone(badgeId: string): Tone {
  return getBadge(badgeId).required ? 'info' : 'accent';
}

const LARGE_DIAMETER = 52;

interface BadgeMedallionProps {
  badgeId: string;
  /** Defaults to the tone of the badge's category: Eagle-required or elective. */
  tone?: Tone;
  isLarge?: boolean;
  /** From 0 to 1. When set, the border is a progress ring. */
  fraction?: number;
}

export function BadgeMedallion({
  badgeId,
  tone = getCategoryTone(badgeId),
  isLarge = false,
  fraction,
}: BadgeMedallionProps) {
  const { foreground, surface } = useToneColors(tone);
  const Icon = ICON_BY_BADGE_ID[badgeId] ?? Award;
  const diameter = isLarge ? LARGE_DIAMETER : SIZES.tile;
  const hasRing = fraction !== undefined;
  return (
    <View
      aria-hidden
      style={[
        styles.medallion,
        { width: diameter, height: diameter, borderColor: foreground, backgroundColor: surface },
        hasRing && styles.borderless,
      ]}
    >
      <Deferred>
        {hasRing && <ProgressRing diameter={diameter} fraction={fraction} color={foreground} />}
        {isLarge && !hasRing && <View style={[styles.innerRing, { borderColor: foreground }]} />}
        <Icon size={diameter * 0.46} strokeWidth={1.8} color={foreground} />
      </Deferred>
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
  borderless: { borderWidth: 0 },
  innerRing: {
    position: 'absolute',
    inset: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: LARGE_DIAMETER,
  },
});
