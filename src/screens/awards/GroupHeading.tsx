import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStyleHook, SPACING } from '@/theme';

/** The first row of a panel of awards. */
export function GroupHeading({ title, caption }: { title: string; caption: string }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.row,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.screen,
    backgroundColor: palette.header,
  },
}));
