import { StyleSheet } from 'react-native';
import { layoutStyles, SIZES, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  tone?: Tone;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  tone = 'accent',
}: TextButtonProps) {
  return (
    <AppPressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && layoutStyles.pressed]}
    >
      <AppText variant="label" tone={tone}>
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
