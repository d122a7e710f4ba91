import { memo } from 'react';
import { View } from 'react-native';
import { BadgeMedallion, TONE_BY_BADGE_STATUS } from '@/components/badges/BadgeMedallion';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { formatDate } from '@/formatting/dates';
import { joinLabelParts } from '@/formatting/text';
import { t } from '@/i18n';
import { createStyleHook, SPACING } from '@/theme';
import type { BadgeCellDescriptor } from './badgeRows';

interface BadgeCellProps extends BadgeCellDescriptor {
  onPress: (item: AdvancementItem) => void;
}

export const BadgeCell = memo(function BadgeCell({
  badge,
  status,
  earnedOn,
  isStarted,
  fraction,
  progressText,
  onPress,
}: BadgeCellProps) {
  const styles = useStyles();
  const tone = TONE_BY_BADGE_STATUS[status];
  const statusText = t(`scoutDetail.badges.status.${status}`, {
    date: earnedOn ? formatDate(earnedOn) : '',
  });
  const startedText = isStarted ? t('activities.badgeStart.mark') : null;
  return (
    <AppPressable
      role="button"
      aria-label={joinLabelParts(badge.name, statusText, startedText, progressText)}
      onPress={() => onPress({ type: 'badge', id: badge.id })}
      style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
    >
      <BadgeMedallion badgeId={badge.id} tone={tone} fraction={fraction} isLarge />
      <View style={styles.texts}>
        <AppText variant="smallLabel" align="center">
          {badge.name}
        </AppText>
        <AppText variant="caption" tone={tone} align="center">
          {statusText}
        </AppText>
      </View>
      {startedText && (
        <AppText variant="caption" style={styles.startedMark}>
          {startedText}
        </AppText>
      )}
    </AppPressable>
  );
});

const useStyles = createStyleHook((palette) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.row,
    backgroundColor: palette.surface,
  },
  pressedCell: { backgroundColor: palette.accentSurface },
  startedMark: { paddingHorizontal: 6, borderWidth: 1, borderColor: palette.controlBorder },
  texts: { alignSelf: 'stretch' },
}));
