import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { layoutStyles } from '@/theme';
import { Stack } from './Stack';

/** Lays out buttons side by side with equal widths, or stacked when text is large. */
export function ButtonRow({ children }: PropsWithChildren) {
  const isStacked = useIsStackedLayout();
  return (
    <Stack gap="small" direction={isStacked ? 'column' : 'row'}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && layoutStyles.fill}>{button}</View>,
      )}
    </Stack>
  );
}
