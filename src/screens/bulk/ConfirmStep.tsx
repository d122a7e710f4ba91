import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { getRequirement } from '@/catalogue';
import { DateField } from '@/components/forms/DateField';
import { PanelList } from '@/components/layout/PanelList';
import { StepScreen } from '@/components/layout/StepScreen';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { StatGrid } from '@/components/ui/StatGrid';
import { useToday } from '@/context/contexts';
import {
  countBulkCompletions,
  listIncompleteItems,
  planBulkCompletion,
} from '@/domain/advancement/bulkCompletions';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { CalendarDate } from '@/domain/dates';
import { listCompletionWarnings } from '@/domain/eligibility/completionWarnings';
import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import { getDisplayName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatDateLabel, formatItemName } from '@/formatting/advancement';
import { formatWarnings } from '@/formatting/recordIssues';
import { formatGroupDateError, formatScoutNames } from '@/formatting/scouts';
import { formatTotal } from '@/formatting/totals';
import { useCommit } from '@/hooks/useCommit';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import {
  findRevealingRank,
  formatTargetStatus,
  holdsAllItems,
  type BulkTarget,
} from './bulkTarget';
import type { BulkFlow } from './useBulkFlow';

function renderItemRow(item: AdvancementItem) {
  const label = item.type === 'requirement' ? getRequirement(item.id).label : undefined;
  return <ListRow title={formatItemName(item)} detail={label} />;
}

function formatWarningsByScout(
  scouts: Roster,
  items: readonly AdvancementItem[],
  date: CalendarDate,
) {
  return new Map(
    scouts.map((records) => [
      records,
      formatWarnings(listCompletionWarnings(records, listIncompleteItems(records, items), date)),
    ]),
  );
}

export function ConfirmStep({ flow, target }: { flow: BulkFlow; target: BulkTarget }) {
  const today = useToday();
  const roster = useActiveRoster();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  // The records at opening, so that the summary does not change while the screen closes.
  const [scouts] = useState(() =>
    roster.filter(({ scout }) => flow.selection.getState().selectedIds.has(scout.id)),
  );
  const { items } = target;

  const counts = countBulkCompletions(scouts, items);
  const hiddenScouts = scouts.filter((records) => findRevealingRank(records, target));
  const dateErrorMessage = formatGroupDateError(flow.date, today, scouts);
  const warningTextByScout = useMemo(
    () => formatWarningsByScout(scouts, items, flow.date),
    [scouts, items, flow.date],
  );
  const warnedScouts = scouts.filter((records) => warningTextByScout.get(records));

  function renderScoutRow(records: ScoutRecords) {
    const title = getDisplayName(records.scout);
    const warningText = warningTextByScout.get(records);
    if (warningText) return <ListRow title={title} detail={warningText} detailTone="warning" />;
    return (
      <ListRow
        title={title}
        detail={formatTargetStatus(records, target)}
        isDisabled={holdsAllItems(records, target)}
      />
    );
  }

  async function saveCompletions() {
    if (dateErrorMessage) return;
    const plan = await commitPlan(
      (troop, { now }) => {
        const latestScouts = scouts.map(({ scout }) => getScoutRecords(troop, scout.id));
        return planBulkCompletion(latestScouts, items, flow.date, now);
      },
      ({ addedCount, skippedCount }) => t('bulk.result', { addedCount, skippedCount }),
    );
    if (plan) flow.closeScreen();
  }

  return (
    <StepScreen
      header={{ ...flow.header, subtitle: target.title }}
      footer={
        <Button
          variant="primary"
          icon={Check}
          label={t('bulk.confirm')}
          isBusy={isSaving}
          onPress={saveCompletions}
        />
      }
    >
      <PanelList<AdvancementItem | ScoutRecords>
        header={
          <>
            <DateField
              label={formatDateLabel(items)}
              value={flow.date}
              onChange={flow.setDate}
              errorMessage={dateErrorMessage}
            />
            <StatGrid
              stats={[
                formatTotal('scoutCount', scouts.length),
                formatTotal('addedCount', counts.addedCount),
                formatTotal('skippedCount', counts.skippedCount),
              ]}
            />
            {hiddenScouts.length > 0 && (
              <Callout
                tone="warning"
                title={t('bulk.hiddenTitle', { names: formatScoutNames(hiddenScouts) })}
                message={t('bulk.hiddenMessage')}
              />
            )}
            {warnedScouts.length > 0 && (
              <Callout
                tone="warning"
                title={t('eligibility.warnings.groupTitle', {
                  names: formatScoutNames(warnedScouts),
                })}
                message={t('eligibility.warnings.groupMessage')}
              />
            )}
          </>
        }
        sections={[
          { key: 'items', title: t('bulk.selectedItems'), data: items },
          { key: 'scouts', title: t('bulk.selectedScouts'), data: scouts },
        ]}
        getRowKey={(row) => ('scout' in row ? row.scout.id : row.id)}
        renderRow={(row) => ('scout' in row ? renderScoutRow(row) : renderItemRow(row))}
      />
    </StepScreen>
  );
}
