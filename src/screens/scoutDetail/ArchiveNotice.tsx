import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useToday } from '@/context/contexts';
import type { Scout } from '@/domain/records/types';
import { planScoutRestoration } from '@/domain/scouts/archiving';
import { getFullName } from '@/domain/scouts/names';
import { formatDate } from '@/formatting/dates';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';

export function ArchiveNotice({ scout }: { scout: Scout }) {
  const today = useToday();
  const { commitPlan, isSaving } = useCommit();
  if (scout.archivedOn === null) return null;

  const restoreScout = () =>
    commitPlan(
      (troop, { now }) => planScoutRestoration(troop, scout.id, today, now),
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
