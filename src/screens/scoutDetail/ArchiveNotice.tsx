import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { formatDate } from '@/formatting/dates';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

export function ArchiveNotice({ scout }: { scout: Scout }) {
  const { commitPlan, isSaving } = useCommit();
  if (scout.archivedOn === null) return null;

  const restoreScout = () =>
    commitPlan(
      (troop, { now }) => planScoutUpdate(troop, scout.id, { archivedOn: null }, now),
      () => t('scouts.archive.restored', { name: getFullName(scout) }),
    );

  return (
    <>
      <Callout
        tone="warning"
        title={t('scouts.archive.archivedOn', { date: formatDate(scout.archivedOn) })}
        message={t('scouts.archive.notice')}
      />
      <Button
        variant="primary"
        icon={ArchiveRestore}
        label={t('scouts.archive.restore')}
        isBusy={isSaving}
        onPress={restoreScout}
      />
    </>
  );
}
