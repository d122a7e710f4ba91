import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/theme';

interface StackProps extends ComponentPropsWithRef<typeof View> {
  gap?: keyof typeof SPACING;
  direction?: 'column' | 'row';
}

export function Stack({ gap = 'row', direction = 'column', style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[{ gap: SPACING[gap], flexDirection: direction }, style]} />;
}
