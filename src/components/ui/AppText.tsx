import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useToneColors, type Tone } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { foreground } = useToneColors(tone);
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        textStyles[variant],
        textProps.maxFontSizeMultiplier !== undefined && styles.cappedText,
        { color: foreground, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  // On Android, maxFontSizeMultiplier does not cap an explicit line height.
  cappedText: { lineHeight: undefined },
});
