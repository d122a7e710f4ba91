import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, usePalette } from '@/theme';

interface SwipeableScoutRowProps {
  records: ScoutRecords;
  createLink: (scoutId: string) => () => void;
  onDelete: (scout: Scout) => unknown;
}

const ignorePress = () => {};

export const SwipeableScoutRow = memo(function SwipeableScoutRow({
  records,
  createLink,
  onDelete,
}: SwipeableScoutRowProps) {
  const { scout } = records;
  return (
    <SwipeableRow
      renderContent={(isSwiped) => (
        <ScoutRow
          records={records}
          // Releasing a swipe also fires onPress.
          createLink={isSwiped ? () => ignorePress : createLink}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(scout)}
        />
      )}
      renderAction={(closeRow) => (
        <DeleteButton
          scout={scout}
          onPress={() => {
            closeRow();
            onDelete(scout);
          }}
        />
      )}
    />
  );
});

function DeleteButton({ scout, onPress }: { scout: Scout; onPress: () => void }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <AppPressable
      role="button"
      aria-label={t('scouts.deletion.actionFor', { name: getFullName(scout) })}
      onPress={onPress}
      style={({ pressed }) => [styles.deleteButton, pressed && layoutStyles.pressed]}
    >
      <Trash size={18} color={palette.onDangerFill} />
      <AppText
        variant="smallLabel"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.deleteLabel}
      >
        {t('common.delete')}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.dangerFill,
  },
  deleteLabel: { color: palette.onDangerFill },
}));
