import { StyleSheet } from 'react-native';
import type { Requirement } from '@/catalogue';
import { formatRequirementName } from '@/formatting/advancement';
import { joinLabelParts } from '@/formatting/text';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';
import { Checkbox } from '../forms/Checkbox';
import { AppText } from '../ui/AppText';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface RequirementCheckboxRowProps extends Omit<ListRowProps, 'title'> {
  requirement: Requirement;
  isChecked: boolean;
}

export function RequirementCheckboxRow({
  requirement,
  isChecked,
  ...rowProps
}: RequirementCheckboxRowProps) {
  const label = joinLabelParts(
    formatRequirementName(requirement),
    requirement.label,
    rowProps.detail,
    rowProps.value,
  );
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      title={requirement.label}
      titleVariant="body"
      leading={
        <>
          <Checkbox isChecked={isChecked} />
          <AppText
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.number}
          >
            {requirement.number}
          </AppText>
        </>
      }
      trailing={null}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 20, flexShrink: 0, marginHorizontal: -SPACING.tiny },
});
