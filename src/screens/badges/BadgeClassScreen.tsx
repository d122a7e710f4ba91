import { StackActions, useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useCallback, useMemo, useState } from 'react';
import { getBadge } from '@/catalogue';
import { FooterDate } from '@/components/forms/FooterDate';
import { FormTextField, NAME_INPUT_PROPS } from '@/components/forms/FormFields';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { badgeClassFormSchema, planBadgeClass } from '@/domain/advancement/badgeStarts';
import { findPartial } from '@/domain/badgeRequirements/attempts';
import type { CalendarDate } from '@/domain/dates';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { formatStartDate } from '@/formatting/badges';
import { formatDate } from '@/formatting/dates';
import { formatGroupDateError, formatScoutRank } from '@/formatting/scouts';
import { joinLines } from '@/formatting/text';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { useCommit } from '@/hooks/useCommit';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { createSelectionStore } from '@/store/selectionStore';

function formatScoutStatus(records: ScoutRecords, badgeId: string): string {
  const award = getBadgeProgress(records).awardByBadgeId.get(badgeId);
  if (award) return t('badges.status.earned', { date: formatDate(award.earnedOn) });
  const partial = findPartial(records, badgeId);
  return partial ? formatStartDate(partial) : formatScoutRank(records);
}

function formatSelection(selectedCount: number, classSize: number): string {
  const holderCount = selectedCount - classSize;
  return joinLines(
    t('common.selection.selectedCount', { count: selectedCount }),
    holderCount > 0 && t('badges.badgeClass.holderCount', { count: holderCount }),
  );
}

/** Starts one badge for the chosen scouts, then replaces itself with their chart. */
export function BadgeClassScreen({ route }: RouteProps<'BadgeClass'>) {
  const navigation = useNavigation();
  const today = useToday();
  const roster = useActiveRoster();
  const { badgeId } = route.params;
  const badgeName = getBadge(badgeId).name;
  const isHolder = useCallback(
    (records: ScoutRecords) => getBadgeProgress(records).awardByBadgeId.has(badgeId),
    [badgeId],
  );
  const formatDetail = useCallback(
    (records: ScoutRecords) => formatScoutStatus(records, badgeId),
    [badgeId],
  );

  const [selection] = useState(() => createSelectionStore());
  const scouts = useSelectedScouts(roster, selection).filter((records) => !isHolder(records));
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const startedOn = chosenDate ?? today;
  const formatDateError = (date: CalendarDate) => formatGroupDateError(date, today, scouts);
  const { control, handleSubmit, isDirty } = useSchemaForm(() => badgeClassFormSchema, {
    counselorName: '',
  });
  const { disableGuard } = useDiscardGuard(isDirty || scouts.length > 0);
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });

  const formatSummary = useCallback(
    (selectedCount: number) => formatSelection(selectedCount, scouts.length),
    [scouts.length],
  );
  const counselorField = useMemo(
    () => (
      <FormTextField
        control={control}
        name="counselorName"
        label={t('activities.badgeStart.counselorName')}
        {...NAME_INPUT_PROPS}
      />
    ),
    [control],
  );

  const startClass = handleSubmit(async ({ counselorName }) => {
    const scoutIds = scouts.map(({ scout }) => scout.id);
    const plan = await commitPlan(
      (troop, { now }) => {
        const latestScouts = scoutIds.map((scoutId) => getScoutRecords(troop, scoutId));
        return planBadgeClass(latestScouts, badgeId, { startedOn, counselorName }, now);
      },
      () => t('badges.badgeClass.started', { badge: badgeName, count: scoutIds.length }),
    );
    if (!plan) return;
    disableGuard();
    navigation.dispatch(
      StackActions.replace('RequirementChart', { badgeId, scoutIds, date: chosenDate }),
    );
  });

  return (
    <Screen
      title={t('badges.badgeClass.title')}
      subtitle={badgeName}
      footer={
        <>
          <FooterDate
            title={t('activities.badgeStart.startedOn')}
            value={startedOn}
            formatError={formatDateError}
            onChange={setChosenDate}
          />
          <Button
            variant="primary"
            icon={Grid3x3}
            label={t('badges.badgeClass.start', { count: scouts.length })}
            isBusy={isSaving}
            isDisabled={scouts.length === 0 || formatDateError(startedOn) !== undefined}
            onPress={startClass}
          />
        </>
      }
    >
      <ScoutPicker
        roster={roster}
        selection={selection}
        formatDetail={formatDetail}
        isScoutDisabled={isHolder}
        formatSummary={formatSummary}
        header={counselorField}
      />
    </Screen>
  );
}
