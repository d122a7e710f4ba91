import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BadgeRequirement } from '@/catalogue';
import { AppText } from '@/components/ui/AppText';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { formatChoice } from '@/formatting/badges';
import { joinDetails, joinLabelParts } from '@/formatting/text';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

const INDENT_WIDTH = 10;

interface RequirementRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  requirement: BadgeRequirement;
  checkbox?: ReactNode;
}

/** One entry of a badge's outline. The label is never truncated, because a parent's can add work. */
export function RequirementRow({ requirement, checkbox, ...rowProps }: RequirementRowProps) {
  const { number, shortNumber, label, depth, children } = requirement;
  const variant = children.length > 0 ? 'label' : 'body';
  const detail = joinDetails(formatChoice(requirement), rowProps.detail);
  return (
    <ListRow
      accessible
      role="group"
      aria-label={joinLabelParts(number, label, detail, rowProps.value)}
      {...rowProps}
      title={label}
      titleVariant={variant}
      detail={detail}
      leading={
        <Stack
          direction="row"
          gap="small"
          style={[styles.leading, { marginLeft: depth * INDENT_WIDTH }]}
        >
          {checkbox}
          <AppText
            variant={depth === 0 ? 'label' : variant}
            tone={depth === 0 ? 'default' : 'secondary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.number}
          >
            {shortNumber}
          </AppText>
        </Stack>
      }
      trailing={null}
    />
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'center', marginRight: -SPACING.tiny },
  number: { minWidth: 18 },
});
