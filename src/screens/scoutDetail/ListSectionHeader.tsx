import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PanelRow } from '@/components/ui/Panel';
import { SectionHeader } from '@/components/ui/Section';
import { createStyleHook, SPACING } from '@/theme';

interface ListSectionHeaderProps {
  title: string;
  caption?: string;
  isFirst?: boolean;
}

/** A section header that also draws the top rule of the `PanelRow` after it. */
export function ListSectionHeader({ isFirst = false, ...headerProps }: ListSectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, !isFirst && styles.followingHeader]}>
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
  header: { borderBottomWidth: 1, borderColor: palette.border },
  followingHeader: { marginTop: SPACING.section },
  groupTitle: {
    paddingHorizontal: SPACING.row,
    paddingVertical: 6,
    backgroundColor: palette.insetSurface,
  },
}));
