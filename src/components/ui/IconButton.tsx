import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layoutStyles, SIZES, useToneColors, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  tone?: Tone;
  isTinted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  tone = 'accent',
  isTinted = false,
  style,
}: IconButtonProps) {
  const { foreground, surface } = useToneColors(tone);
  return (
    <AppPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isTinted && { backgroundColor: surface },
        pressed && layoutStyles.pressed,
        style,
      ]}
    >
      <Icon size={22} color={foreground} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
