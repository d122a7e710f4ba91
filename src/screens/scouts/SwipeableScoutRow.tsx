import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, usePalette } from '@/theme';

interface SwipeableScoutRowProps {
  records: ScoutRecords;
  onPress: (scoutId: string) => void;
  onDelete: (scout: Scout) => unknown;
}

export const SwipeableScoutRow = memo(function SwipeableScoutRow({
  records,
  onPress,
  onDelete,
}: SwipeableScoutRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedScoutId, setSwipedScoutId] = useState<string | null>(null);
  const { scout } = records;
  const isSwiped = swipedScoutId === scout.id;

  // The list reuses a row for another scout when its contents change.
  useEffect(() => {
    if (swipedScoutId !== null && !isSwiped) swipeableRef.current?.close();
  }, [swipedScoutId, isSwiped]);

  function renderDeleteButton() {
    // Swipeable needs only the width until a swipe starts.
    if (!isSwiped) return <View style={styles.deleteButton} />;
    return (
      <AppPressable
        role="button"
        aria-label={t('scouts.deletion.actionFor', { name: getFullName(scout) })}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete(scout);
        }}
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

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setSwipedScoutId(scout.id)}
      onSwipeableClose={() => setSwipedScoutId(null)}
    >
      <ScoutRow
        records={records}
        onPress={(scoutId) => {
          // Releasing a swipe also fires onPress.
          if (!isSwiped) onPress(scoutId);
        }}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete(scout)}
      />
    </Swipeable>
  );
});

const useStyles = createStyleHook((palette) => ({
  deleteButton: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.dangerFill,
  },
  deleteLabel: { color: palette.onDangerFill },
}));
