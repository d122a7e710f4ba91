import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { joinLabelParts } from '@/formatting/text';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { createStyleHook, layoutStyles, SIZES, SPACING, type Tone } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Chevron } from './RowMarks';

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
  const isCompact = useIsCompactLayout();
  const valueText = value ? (
    <AppText variant="caption" tone="secondary" style={!isCompact && styles.value}>
      {value}
    </AppText>
  ) : null;
  const hasChevron = onPress !== undefined && trailing === undefined;

  const hasSecondLine = Boolean(detail) || (isCompact && Boolean(value));
  const titleText = (
    <AppText
      variant={titleVariant}
      tone={isDisabled ? 'secondary' : titleTone}
      style={!hasSecondLine && layoutStyles.fill}
    >
      {title}
    </AppText>
  );

  const content = (
    <>
      {leading}
      {hasSecondLine ? (
        <View style={layoutStyles.fill}>
          {titleText}
          {detail ? (
            <AppText variant="caption" tone={detailTone}>
              {detail}
            </AppText>
          ) : null}
          {isCompact && valueText}
        </View>
      ) : (
        titleText
      )}
      {!isCompact && valueText}
      {hasChevron ? <Chevron direction="right" /> : trailing}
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
      aria-label={joinLabelParts(title, detail, value)}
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
