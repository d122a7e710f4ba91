import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScoutPicker } from '@/components/scouts/ScoutPicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useSelectedScouts } from '@/hooks/useSelectedScouts';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { buildGroupEmailReport } from '@/reports/builders/groupEmailReport';
import { createSelectionStore } from '@/store/selectionStore';

export function GroupEmailScreen() {
  const roster = useActiveRoster();
  const ruleContext = useRuleContext();
  const [selection] = useState(() => createSelectionStore());
  const scouts = useSelectedScouts(roster, selection);
  const { emailReport, printReport, isBusy } = useReportActions(() =>
    buildGroupEmailReport(scouts, ruleContext),
  );
  return (
    <Screen
      title={t('reports.groupEmail.title')}
      actions={
        scouts.length > 0 && (
          <IconButton label={t('reports.print')} icon={Printer} onPress={printReport} />
        )
      }
      footer={
        <Button
          variant="primary"
          icon={Mail}
          label={t('reports.groupEmail.action', { count: scouts.length })}
          isDisabled={scouts.length === 0}
          isBusy={isBusy}
          onPress={emailReport}
        />
      }
    >
      <ScoutPicker roster={roster} selection={selection} prompt={t('reports.groupEmail.prompt')} />
    </Screen>
  );
}
