import Check from 'lucide-react-native/icons/check';
import { useStore } from 'zustand';
import { FooterDate } from '@/components/forms/FooterDate';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { countCells, listRowSelections } from '@/domain/charts/chartCells';
import type { CalendarDate } from '@/domain/dates';
import { getFullName } from '@/domain/scouts/names';
import { getActiveRoster, type Roster } from '@/domain/scouts/roster';
import { formatWarnings } from '@/formatting/recordIssues';
import { formatGroupDateError, formatScoutNames } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';
import type { GridContext } from './gridContext';

interface ChartFooterProps {
  context: GridContext;
  scouts: Roster;
  /** The part of `scouts` that the filter shows. */
  listedScouts: Roster;
  date: CalendarDate;
  onChangeDate: (date: CalendarDate) => void;
}

/** Saves the selected cells with one date, and guards them against leaving the screen. */
export function ChartFooter({
  context: { chart, selection },
  scouts,
  listedScouts,
  date,
  onChangeDate,
}: ChartFooterProps) {
  const today = useToday();
  const { showDialog } = useFeedback();
  const { commitPlan, isSaving } = useCommit();
  const { selectedIds, setSelected } = useStore(selection);
  const selections = listRowSelections(chart, scouts, selectedIds);
  const cellCount = countCells(selections);
  useDiscardGuard(cellCount > 0);

  const unlistedCount = cellCount - countCells(listRowSelections(chart, listedScouts, selectedIds));
  const selectedScouts = selections.map(({ records }) => records);
  const formatDateError = (value: CalendarDate) =>
    formatGroupDateError(value, today, selectedScouts);

  async function confirmWarnings(): Promise<boolean> {
    const warnedRows = selections.filter((row) => chart.listWarnings(row, date).length > 0);
    const [firstRow] = warnedRows;
    if (!firstRow) return true;
    return showDialog({
      title: t('eligibility.warnings.groupTitle', {
        names: formatScoutNames(warnedRows.map(({ records }) => records)),
      }),
      message: `${getFullName(firstRow.records.scout)}: ${formatWarnings(chart.listWarnings(firstRow, date))}`,
      confirmLabel: t('badges.chart.saveAnyway'),
    });
  }

  function formatResult(): string {
    const hiddenCount = countCells(
      selections.filter(({ records }) => chart.getRow(records).isHidden),
    );
    return joinDetails(
      t('badges.chart.saved', { count: cellCount }),
      hiddenCount > 0 && t('badges.chart.savedHidden', { count: hiddenCount }),
    );
  }

  async function saveCompletions() {
    if (!(await confirmWarnings())) return;
    const plan = await commitPlan((troop, { now }) => {
      const latestSelections = listRowSelections(chart, getActiveRoster(troop), selectedIds);
      return chart.planCompletions(latestSelections, date, now);
    }, formatResult);
    if (plan) setSelected([...selectedIds], false);
  }

  return (
    <>
      <FooterDate
        title={t('common.dateLabels.completedOn')}
        value={date}
        formatError={formatDateError}
        onChange={onChangeDate}
      />
      <Button
        variant="primary"
        icon={Check}
        label={t('badges.chart.save', { count: cellCount })}
        isBusy={isSaving}
        isDisabled={cellCount === 0 || formatDateError(date) !== undefined}
        onPress={saveCompletions}
      />
      {unlistedCount > 0 && (
        <AppText variant="caption" tone="warning" align="center">
          {t('badges.chart.unlistedCount', { count: unlistedCount })}
        </AppText>
      )}
    </>
  );
}
