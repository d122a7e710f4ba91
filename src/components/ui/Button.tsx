import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useIsSpinnerShown } from '@/hooks/ui/useIsSpinnerShown';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import {
  createStyleHook,
  createToneStyleHook,
  layoutStyles,
  SIZES,
  SPACING,
  useToneColors,
} from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TONE_BY_VARIANT = { primary: 'accent', secondary: 'default', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof TONE_BY_VARIANT;
  /** Omitted in the compact layout, where `label` needs the width. */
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
  const styles = useStyles();
  const tone = TONE_BY_VARIANT[variant];
  const toneStyle = useToneStyle(tone);
  const { foreground } = useToneColors(tone);
  const isSpinnerShown = useIsSpinnerShown(isBusy);
  const isCompact = useIsCompactLayout();
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        toneStyle,
        variant === 'secondary' && styles.secondaryButton,
        pressed && layoutStyles.pressed,
        isDisabled && layoutStyles.disabled,
        style,
      ]}
    >
      {isSpinnerShown ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        Icon && !isCompact && <Icon size={17} color={foreground} />
      )}
      <AppText variant="label" tone={tone} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const useToneStyle = createToneStyleHook(({ foreground, surface }) => ({
  borderColor: foreground,
  backgroundColor: surface,
}));

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    borderWidth: 1,
  },
  secondaryButton: { borderColor: palette.border },
}));
