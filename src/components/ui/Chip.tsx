import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View, type AccessibilityProps } from 'react-native';
import { createStyleHook, layoutStyles, SIZES, SPACING, useToneColors } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon: Icon,
  ...accessibilityProps
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'secondary';
  const { foreground } = useToneColors(tone);
  return (
    <AppPressable
      role="button"
      aria-label={label}
      {...accessibilityProps}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selectedChip,
        pressed && layoutStyles.pressed,
      ]}
    >
      <AppText variant="smallLabel" tone={tone}>
        {label}
      </AppText>
      {Icon && <Icon size={15} color={foreground} />}
    </AppPressable>
  );
}

interface ChipGroupProps extends AccessibilityProps {
  /** Keeps the chips on one line that scrolls horizontally, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({
  isScrollable = false,
  ...viewProps
}: PropsWithChildren<ChipGroupProps>) {
  const styles = useStyles();
  if (!isScrollable) return <View {...viewProps} style={[styles.group, styles.wrappedGroup]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View {...viewProps} style={[styles.group, styles.scrolledGroup]} />
    </ScrollView>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    minWidth: SIZES.touchTarget,
    maxWidth: 280,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  group: { flexDirection: 'row', gap: SPACING.small },
  wrappedGroup: { flexWrap: 'wrap' },
  scrolledGroup: { paddingHorizontal: SPACING.screen },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
}));
