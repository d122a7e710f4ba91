import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, layoutStyles, SIZES } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  /** Limits the text scale to that of the screen's title. */
  isInHeader?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  isInHeader = false,
}: TextButtonProps) {
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && layoutStyles.pressed]}
    >
      <AppText
        variant="label"
        tone="accent"
        maxFontSizeMultiplier={isInHeader ? COMPACT_FONT_SCALE : undefined}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
