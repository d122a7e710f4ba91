import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { PanelList } from '@/components/layout/PanelList';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Tile } from '@/components/ui/Tile';
import { useToday } from '@/context/contexts';
import { listScoutsWithIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import type { RecordIssue } from '@/domain/eligibility/recordChecks/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getDisplayName, getInitials } from '@/domain/scouts/names';
import { formatRecordIssue } from '@/formatting/recordIssues';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildRecordCheckReport } from '@/reports/builders/recordCheckReport';
import { CorrectionSheet } from './CorrectionSheet';

/** A row without `issue` names the scout. */
interface RecordCheckRow {
  records: ScoutRecords;
  issue?: RecordIssue;
}

export function RecordCheckScreen() {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const today = useToday();
  const [selection, setSelection] = useState<Required<RecordCheckRow>>();
  const sections = useMemo(
    () =>
      listScoutsWithIssues(roster, today).map(({ records, issues }) => ({
        key: records.scout.id,
        issueCount: issues.length,
        data: [{ records }, ...issues.map((issue) => ({ records, issue }))],
      })),
    [roster, today],
  );
  const count = sections.reduce((sum, { issueCount }) => sum + issueCount, 0);

  function renderRow({ records, issue }: RecordCheckRow) {
    const { scout } = records;
    if (!issue)
      return (
        <ListRow
          title={getDisplayName(scout)}
          detail={formatRankAndPatrol(records)}
          leading={<Tile text={getInitials(scout)} />}
          onPress={createLink('ScoutDetail', { scoutId: scout.id })}
        />
      );
    return (
      <MenuRow
        icon={TriangleAlert}
        iconTone="warning"
        title={formatRecordIssue(issue)}
        titleVariant="body"
        onPress={() => setSelection({ records, issue })}
      />
    );
  }

  return (
    <Screen
      title={t('recordCheck.title')}
      actions={
        count > 0 && <ReportActions buildReport={() => buildRecordCheckReport(roster, today)} />
      }
    >
      <PanelList<RecordCheckRow>
        sections={sections}
        getRowKey={(_row, index) => String(index)}
        renderRow={renderRow}
        header={
          count > 0 && (
            <Callout
              title={t('recordCheck.issueCount', { count })}
              message={t('recordCheck.hint')}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('recordCheck.emptyTitle')}
            message={t('recordCheck.emptyMessage')}
          />
        }
      />
      {selection && <CorrectionSheet {...selection} onClose={() => setSelection(undefined)} />}
    </Screen>
  );
}
