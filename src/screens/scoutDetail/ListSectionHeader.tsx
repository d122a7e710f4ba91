import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PanelRow } from '@/components/ui/Panel';
import { SectionHeader } from '@/components/ui/Section';
import { createStyleHook, SPACING } from '@/theme';

interface ListSectionHeaderProps {
  title: string;
  caption?: string;
}

/** A section header that also draws the top rule of the `PanelRow` after it. */
export function ListSectionHeader(headerProps: ListSectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <SectionHeader {...headerProps} />
    </View>
  );
}

export function GroupTitleRow({ title }: { title: string }) {
  const styles = useStyles();
  return (
    <PanelRow>
      <AppText variant="caption" tone="secondary" style={styles.groupTitle}>
        {title}
      </AppText>
    </PanelRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { marginTop: SPACING.section, borderBottomWidth: 1, borderColor: palette.border },
  groupTitle: {
    paddingHorizontal: SPACING.row,
    paddingVertical: 6,
    backgroundColor: palette.insetSurface,
  },
}));
