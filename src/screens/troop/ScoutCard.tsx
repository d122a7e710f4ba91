import { memo } from 'react';
import { View } from 'react-native';
import { ProgressRing } from '@/components/badges/ProgressRing';
import { ICON_BY_RANK_CODE } from '@/components/scouts/rankIcons';
import { RankTrack } from '@/components/scouts/RankTrack';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { ContourLines } from '@/components/ui/ContourLines';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Chevron } from '@/components/ui/RowMarks';
import {
  countNextRankRequirements,
  getRankProgress,
  type RankProgress,
} from '@/domain/advancement/rankProgress';
import { findClosestPartial, listNextSteps, type NextStep } from '@/domain/planning/nextSteps';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import { formatAttemptStatus } from '@/formatting/badges';
import { formatHint } from '@/formatting/eligibility';
import { joinLines } from '@/formatting/text';
import { useCreateScoutLink } from '@/hooks/useLinks';
import { useRuleContext } from '@/hooks/useRuleContext';
import { t } from '@/i18n';
import { createStyleHook, layoutStyles, SPACING, usePalette } from '@/theme';

const RING_DIAMETER = 52;

function formatStepDetail(records: ScoutRecords, { requirement, hint }: NextStep): string {
  const partial = requirement.kind === 'badges' && !hint?.isMet && findClosestPartial(records);
  const partialText =
    partial &&
    t('troop.family.closestBadge', {
      badge: partial.badge.name,
      status: formatAttemptStatus(partial),
    });
  return joinLines(formatHint(hint), partialText);
}

/** One scout's progress and next three steps. */
export const ScoutCard = memo(function ScoutCard({ records }: { records: ScoutRecords }) {
  const styles = useStyles();
  const createScoutLink = useCreateScoutLink();
  const steps = listNextSteps(records, useRuleContext());
  const progress = getRankProgress(records);
  const name = getDisplayName(records.scout);
  const status = progress.nextRank
    ? t('troop.family.stepCount', {
        count: progress.incompleteRequirements.length,
        rank: progress.nextRank.title,
      })
    : t('troop.family.allRanksEarned');
  return (
    <Panel>
      <AppPressable
        role="button"
        aria-label={`${name}, ${status}`}
        onPress={createScoutLink(records.scout.id)}
        style={({ pressed }) => [styles.header, pressed && styles.pressedHeader]}
      >
        <ContourLines placement="corner" />
        <View style={styles.titleRow}>
          <NextRankRing progress={progress} />
          <View style={layoutStyles.fill}>
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption" tone="secondary">
              {status}
            </AppText>
          </View>
          <Chevron direction="right" />
        </View>
        <RankTrack progress={progress} />
      </AppPressable>
      {steps.map((step) => (
        <ListRow
          key={step.requirement.id}
          accessible
          title={step.requirement.label}
          titleVariant="body"
          detail={formatStepDetail(records, step)}
          detailTone={step.hint?.isMet ? 'accent' : 'secondary'}
          leading={
            <AppText tone="secondary" style={styles.number}>
              {step.requirement.number}
            </AppText>
          }
        />
      ))}
    </Panel>
  );
});

function NextRankRing({ progress }: { progress: RankProgress }) {
  const styles = useStyles();
  const palette = usePalette();
  const { completedCount, totalCount } = countNextRankRequirements(progress);
  const Icon = ICON_BY_RANK_CODE[progress.nextRank?.code ?? 'eagle'];
  return (
    <View aria-hidden style={styles.ring}>
      <ProgressRing
        diameter={RING_DIAMETER}
        fraction={progress.nextRank ? completedCount / totalCount : 1}
        color={palette.accent}
      />
      <Icon size={22} color={palette.accent} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { gap: SPACING.row, padding: SPACING.row, backgroundColor: palette.surface },
  pressedHeader: { backgroundColor: palette.accentSurface },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.row },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_DIAMETER / 2,
    backgroundColor: palette.accentSurface,
  },
  number: { minWidth: 20, flexShrink: 0 },
}));
