import Pencil from 'lucide-react-native/icons/pencil';
import { useStore } from 'zustand';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import {
  hasOwnAmounts,
  type ActivityAmounts,
  type AttendanceAmounts,
} from '@/domain/activities/attendance';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { formatAmounts } from '@/formatting/activities';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { COMPACT_FONT_SCALE, createStyleHook, SIZES, SPACING, usePalette } from '@/theme';

interface AmountsButtonProps {
  scout: Scout;
  activity: ActivityAmounts;
  amounts: AttendanceAmounts;
  selection: SelectionStore;
  onPress: () => void;
}

/** Ends the row of a selected attendee with that scout's nights and hours. */
export function AmountsButton({
  scout,
  activity,
  amounts,
  selection,
  onPress,
}: AmountsButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isSelected = useStore(selection, (state) => state.selectedIds.has(scout.id));
  if (!isSelected) return null;
  const lines = formatAmounts(activity, amounts);
  const isOwn = hasOwnAmounts(amounts);
  const action = t('activities.amounts.edit', { name: getFullName(scout) });
  return (
    <AppPressable
      role="button"
      aria-label={[action, ...lines].join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <AppText
        variant={isOwn ? 'smallLabel' : 'caption'}
        tone={isOwn ? 'accent' : 'secondary'}
        align="right"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {lines.join('\n')}
      </AppText>
      <Pencil size={16} color={palette.secondaryText} />
    </AppPressable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    paddingRight: SPACING.row,
    backgroundColor: palette.accentSurface,
  },
  pressedButton: { backgroundColor: palette.surface },
}));
