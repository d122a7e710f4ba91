import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { AdvancementRecordLink } from '@/components/reports/PaperLinks';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/context/contexts';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { planScoutEdit } from '@/domain/scouts/scoutChanges';
import type { ScoutFormInput, ScoutFormValues } from '@/domain/scouts/scoutForm';
import { formatArchiveHint } from '@/formatting/awards';
import { useCommit } from '@/hooks/useCommit';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { useCloseScoutScreens } from './useCloseScoutScreens';
import { useDeleteScout } from './useDeleteScout';

interface ScoutRemovalActionsProps {
  scout: Scout;
  /** Archiving also saves the form. */
  handleSubmit: UseFormHandleSubmit<ScoutFormInput, ScoutFormValues>;
  /** Called after the scout is archived or deleted. */
  onRemoved: () => void;
}

export function ScoutRemovalActions({ scout, handleSubmit, onRemoved }: ScoutRemovalActionsProps) {
  const closeScoutScreens = useCloseScoutScreens();
  const today = useToday();
  const deleteScout = useDeleteScout();
  const { commitPlan } = useCommit({ isSingleUse: true });
  const records = useScoutRecords(scout.id);

  async function archiveScout(values: ScoutFormValues) {
    const plan = await commitPlan(
      (troop, { now }) => planScoutEdit(troop, scout.id, values, now, { archivedOn: today }),
      () => t('scouts.archive.done', { name: getFullName(scout) }),
    );
    if (!plan) return;
    closeScoutScreens(scout.id);
    onRemoved();
  }

  async function handleDelete() {
    if (await deleteScout(scout)) onRemoved();
  }

  return (
    <Panel>
      <AdvancementRecordLink scoutId={scout.id} detail={t('papers.record.transferHint')} />
      {scout.archivedOn === null && (
        <MenuRow
          icon={Archive}
          title={t('scouts.archive.action')}
          detail={formatArchiveHint(t('scouts.archive.hint'), records ? [records] : [])}
          trailing={null}
          onPress={handleSubmit(archiveScout)}
        />
      )}
      <MenuRow
        icon={Trash}
        iconTone="danger"
        titleTone="danger"
        title={t('scouts.deletion.action')}
        trailing={null}
        onPress={handleDelete}
      />
    </Panel>
  );
}
