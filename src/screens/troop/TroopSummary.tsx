import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { PanelRow } from '@/components/ui/Panel';
import { StatGrid } from '@/components/ui/StatGrid';
import { splitIntoChunks } from '@/domain/arrays';
import type { Roster } from '@/domain/scouts/roster';
import { countAwards } from '@/domain/scouts/scoutGroups';
import { formatNumber } from '@/formatting/text';
import { useIsStackedLayout } from '@/hooks/ui/useLayout';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { createStyleHook, layoutStyles, SIZES, SPACING, usePalette } from '@/theme';

const QUICK_LINKS = [
  { routeName: 'GroupAdvancement', labelKey: 'bulk.groupTitle' },
  { routeName: 'MeetingPlan', labelKey: 'planning.meeting.title' },
  { routeName: 'ActivityForm', labelKey: 'activities.add' },
  { routeName: 'ActivityLog', labelKey: 'activities.logTitle' },
] as const;

/** The troop's totals above a grid of quick links. */
export function TroopSummary({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const styles = useStyles();
  const palette = usePalette();
  const columnCount = useIsStackedLayout() ? 1 : 2;
  const { rankCount, badgeCount } = countAwards(roster);
  return (
    <View>
      <StatGrid
        stats={[
          { label: t('troop.totals.scouts'), value: formatNumber(roster.length) },
          { label: t('troop.totals.ranks'), value: formatNumber(rankCount) },
          { label: t('troop.totals.badges'), value: formatNumber(badgeCount) },
        ]}
      />
      {splitIntoChunks(QUICK_LINKS, columnCount).map((links, rowIndex) => (
        <PanelRow key={rowIndex} style={styles.linkRow}>
          {links.map(({ routeName, labelKey }) => (
            <AppPressable
              key={routeName}
              role="button"
              aria-label={t(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              style={({ pressed }) => [styles.link, pressed && styles.pressedLink]}
            >
              <AppText variant="smallLabel" style={layoutStyles.fill}>
                {t(labelKey)}
              </AppText>
              <ArrowUpRight size={16} color={palette.accent} />
            </AppPressable>
          ))}
        </PanelRow>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  linkRow: { flexDirection: 'row' },
  link: {
    flex: 1,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.tiny,
    backgroundColor: palette.surface,
  },
  pressedLink: { backgroundColor: palette.accentSurface },
}));
