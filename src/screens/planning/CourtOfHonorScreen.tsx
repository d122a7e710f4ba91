import Check from 'lucide-react-native/icons/check';
import Medal from 'lucide-react-native/icons/medal';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/context/contexts';
import {
  getAwardKey,
  listPendingAwards,
  planPresentations,
  type PendingAward,
} from '@/domain/planning/pendingAwards';
import { useCommit } from '@/hooks/useCommit';
import { useActiveRoster } from '@/hooks/useTroop';
import {
  buildCourtOfHonorReport,
  buildQuantitySections,
} from '@/reports/builders/courtOfHonorReport';
import { createSelectionStore, type SelectionStore } from '@/store/selectionStore';
import { PendingAwardList } from './PendingAwardList';

const TAB_NAMES = ['scouts', 'items'] as const;

export function CourtOfHonorScreen() {
  const { t } = useTranslation();
  const roster = useActiveRoster();
  const awards = useMemo(() => roster.flatMap(listPendingAwards), [roster]);
  const [selection] = useState(() => createSelectionStore());
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('scouts');
  const title = t('planning.court.title');

  if (awards.length === 0) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <EmptyState
            icon={Medal}
            title={t('planning.court.emptyTitle')}
            message={t('planning.court.emptyMessage')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={<ReportActions buildReport={() => buildCourtOfHonorReport(roster)} />}
      footer={tabName === 'scouts' && <MarkPresentedButton awards={awards} selection={selection} />}
    >
      <UnderlineTabs
        tabs={TAB_NAMES.map((value) => ({ value, label: t(`planning.court.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'scouts' ? (
        <PendingAwardList roster={roster} selection={selection} />
      ) : (
        <ReportList report={{ title, sections: buildQuantitySections(awards) }} />
      )}
    </Screen>
  );
}

function MarkPresentedButton({
  awards,
  selection,
}: {
  awards: readonly PendingAward[];
  selection: SelectionStore;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const { commitPlan, isSaving } = useCommit();
  const { selectedIds, setSelected } = useStore(selection);
  const selectedAwards = awards.filter((award) => selectedIds.has(getAwardKey(award)));

  async function markPresented() {
    const plan = await commitPlan(
      (troop, { now }) => planPresentations(troop, selectedAwards, today, now),
      () => t('planning.court.marked', { count: selectedAwards.length }),
    );
    if (plan) setSelected([...selectedIds], false);
  }

  return (
    <Button
      variant="primary"
      icon={Check}
      label={t('planning.court.markSelected', { count: selectedAwards.length })}
      isDisabled={selectedAwards.length === 0}
      isBusy={isSaving}
      onPress={markPresented}
    />
  );
}
