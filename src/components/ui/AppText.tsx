import { StyleSheet, Text, type TextProps } from 'react-native';
import { preventDateWrapping } from '@/formatting/dates';
import { createToneStyleHook, textStyles, type Tone } from '@/theme';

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
  children,
  ...textProps
}: AppTextProps) {
  const colorStyle = useColorStyle(tone);
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        (textProps.maxFontSizeMultiplier ? cappedTextStyles : textStyles)[variant],
        colorStyle,
        align && styles[align],
        style,
      ]}
    >
      {typeof children === 'string' ? preventDateWrapping(children) : children}
    </Text>
  );
}

const useColorStyle = createToneStyleHook(({ foreground }) => ({ color: foreground }));

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// On Android, maxFontSizeMultiplier does not cap an explicit line height.
const cappedTextStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textStyles).map(([name, style]) => [name, { ...style, lineHeight: undefined }]),
  ),
);
