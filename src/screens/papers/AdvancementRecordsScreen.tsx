import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import type { ScoutRecords } from '@/domain/records/troop';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildAdvancementRecords } from '@/reports/builders/advancementRecord';
import { createSelectionStore, type SelectionStore } from '@/store/selectionStore';

/** The scouts of `scoutIds` start selected, and are listed first. */
export function AdvancementRecordsScreen({ route }: RouteProps<'AdvancementRecords'>) {
  const scoutIds = route.params?.scoutIds;
  const activeRoster = useActiveRoster();
  const [selection] = useState(() => createSelectionStore(scoutIds));
  const roster = useMemo(() => {
    const initialIds = new Set(scoutIds);
    const getOrder = ({ scout }: ScoutRecords) => (initialIds.has(scout.id) ? 0 : 1);
    return [...activeRoster].sort((first, second) => getOrder(first) - getOrder(second));
  }, [activeRoster, scoutIds]);
  return (
    <Screen title={t('papers.records.title')} footer={<PrintButton selection={selection} />}>
      <ScoutPicker roster={roster} selection={selection} prompt={t('papers.records.prompt')} />
    </Screen>
  );
}

function PrintButton({ selection }: { selection: SelectionStore }) {
  const ruleContext = useRuleContext();
  const scouts = useSelectedScouts(useActiveRoster(), selection);
  const { printReport } = useReportActions(() => buildAdvancementRecords(scouts, ruleContext));
  return (
    <Button
      variant="primary"
      icon={Printer}
      label={t('papers.records.action', { count: scouts.length })}
      isDisabled={scouts.length === 0}
      onPress={printReport}
    />
  );
}
