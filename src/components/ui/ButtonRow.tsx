import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { layoutStyles } from '@/theme';
import { Stack } from './Stack';

interface ButtonRowProps extends PropsWithChildren {
  /** Gives a longer label a wider button. By default the widths are equal. */
  isProportional?: boolean;
}

/** Lays out buttons side by side, or stacked when text is large. */
export function ButtonRow({ isProportional = false, children }: ButtonRowProps) {
  const isStacked = useIsStackedLayout();
  const cellStyle = isProportional ? styles.proportionalCell : layoutStyles.fill;
  return (
    <Stack gap="small" direction={isStacked ? 'column' : 'row'}>
      {Children.map(
        children,
        (button) => button && <View style={!isStacked && cellStyle}>{button}</View>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ proportionalCell: { flexGrow: 1, flexShrink: 1 } });
