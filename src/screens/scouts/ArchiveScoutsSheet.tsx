import Archive from 'lucide-react-native/icons/archive';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/context/contexts';
import type { Roster } from '@/domain/scouts/roster';
import { planScoutUpdates } from '@/domain/scouts/scoutChanges';
import { formatArchiveHint } from '@/formatting/awards';
import { formatScoutNames } from '@/formatting/scouts';
import { useCommit } from '@/hooks/useCommit';
import { useReportActions } from '@/hooks/useReportActions';
import { useRuleContext } from '@/hooks/useRuleContext';
import { t } from '@/i18n';
import { buildAdvancementRecords } from '@/reports/builders/advancementRecord';
import { useCloseScoutScreens } from './useCloseScoutScreens';

interface ArchiveScoutsSheetProps {
  scouts: Roster;
  onArchived: () => void;
  onClose: () => void;
}

/** Confirms the archiving of several scouts, and offers their advancement records first. */
export function ArchiveScoutsSheet({
  scouts: latestScouts,
  onArchived,
  onClose,
}: ArchiveScoutsSheetProps) {
  const today = useToday();
  const ruleContext = useRuleContext();
  const closeScoutScreens = useCloseScoutScreens();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  // The scouts at opening, so that the commit does not empty the sheet while it closes.
  const [scouts] = useState(latestScouts);
  const { printReport } = useReportActions(() => buildAdvancementRecords(scouts, ruleContext));
  const count = scouts.length;
  const hint = t('scouts.selection.archiveMessage', { names: formatScoutNames(scouts) });

  async function archiveScouts() {
    const scoutIds = scouts.map(({ scout }) => scout.id);
    const plan = await commitPlan(
      (troop, { now }) => planScoutUpdates(troop, scoutIds, { archivedOn: today }, now),
      () => t('scouts.selection.archived', { count }),
    );
    if (!plan) return;
    scoutIds.forEach(closeScoutScreens);
    onClose();
    onArchived();
  }

  return (
    <Sheet
      title={t('scouts.selection.archiveTitle', { count })}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon={Archive}
          label={t('scouts.selection.archiveConfirm', { count })}
          isBusy={isSaving}
          onPress={archiveScouts}
        />
      }
    >
      <AppText tone="secondary">{formatArchiveHint(hint, scouts)}</AppText>
      <Panel>
        <MenuRow
          icon={Printer}
          iconTone="accent"
          title={t('papers.records.print')}
          detail={t('papers.records.transferHint')}
          onPress={printReport}
        />
      </Panel>
    </Sheet>
  );
}
