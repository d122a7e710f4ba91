import { View } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/i18n';
import { createStyleHook, SPACING } from '@/theme';

interface RankToolbarProps {
  hasCompletions: boolean;
  areCompletedHidden: boolean;
  onToggleCompleted: () => void;
  onSelectSeveral: () => void;
}

/** The list controls below the header of the next rank. */
export function RankToolbar({
  hasCompletions,
  areCompletedHidden,
  onToggleCompleted,
  onSelectSeveral,
}: RankToolbarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, !hasCompletions && styles.singleButtonToolbar]}>
      {hasCompletions && (
        <TextButton
          label={t(`scoutDetail.toolbar.${areCompletedHidden ? 'showAll' : 'hideCompleted'}`)}
          onPress={onToggleCompleted}
        />
      )}
      <TextButton label={t('scoutDetail.toolbar.selectSeveral')} onPress={onSelectSeveral} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.row,
    paddingHorizontal: SPACING.row,
    backgroundColor: palette.insetSurface,
  },
  singleButtonToolbar: { justifyContent: 'flex-end' },
}));
