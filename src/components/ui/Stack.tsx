import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';

interface StackProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof SPACING;
  direction?: 'column' | 'row';
}

export function Stack({ gap = 'row', direction = 'column', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[gapStyles[gap], direction === 'row' && styles.row, style]} />;
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
