import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Stack } from '@/components/Stack';
import { useIsStackedLayout } from '@/hooks/useLayout';
import { layoutStyles } from '@/theme';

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
