import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { createStyleHook, layoutStyles, SIZES, SPACING, usePalette, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: 'label' | 'body';
  titleTone?: Tone;
  detail?: string;
  detailTone?: Tone;
  /** Short text at the end of the row, such as a date or a count. */
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set; pass null for none. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleVariant = 'label',
  titleTone,
  detail,
  detailTone = 'secondary',
  value,
  leading,
  trailing,
  onPress,
  isHighlighted = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isCompact = useIsCompactLayout();
  const valueText = value ? (
    <AppText variant="caption" tone="secondary" style={!isCompact && styles.value}>
      {value}
    </AppText>
  ) : null;
  const hasChevron = onPress !== undefined && trailing === undefined;

  const content = (
    <>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant={titleVariant} tone={isDisabled ? 'secondary' : titleTone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone={detailTone}>
            {detail}
          </AppText>
        ) : null}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {hasChevron ? <ChevronRight size={16} color={palette.secondaryText} /> : trailing}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <AppPressable
      role="button"
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        pressed !== isHighlighted && styles.highlightedRow,
        isDisabled && styles.disabledRow,
      ]}
    >
      {content}
    </AppPressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.row,
    paddingHorizontal: SPACING.row,
    paddingVertical: 10,
    backgroundColor: palette.surface,
  },
  highlightedRow: { backgroundColor: palette.accentSurface },
  disabledRow: { backgroundColor: palette.insetSurface },
  value: { maxWidth: '40%', textAlign: 'right' },
}));
