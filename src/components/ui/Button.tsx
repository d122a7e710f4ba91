import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles, SIZES, SPACING, usePalette, useToneColors } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TONE_BY_VARIANT = { primary: 'accent', secondary: 'default', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof TONE_BY_VARIANT;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const palette = usePalette();
  const tone = TONE_BY_VARIANT[variant];
  const { foreground, surface } = useToneColors(tone);
  const colors = {
    backgroundColor: surface,
    borderColor: variant === 'secondary' ? palette.border : foreground,
  };
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        colors,
        pressed && layoutStyles.pressed,
        isDisabled && layoutStyles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        Icon && <Icon size={17} color={foreground} />
      )}
      <AppText variant="label" tone={tone} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    borderWidth: 1,
  },
});
