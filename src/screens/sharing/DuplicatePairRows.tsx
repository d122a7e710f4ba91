import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { PanelCell } from '@/components/ui/Panel';
import { Tile } from '@/components/ui/Tile';
import type { ScoutRecords } from '@/domain/records/troop';
import { excludeDeleted } from '@/domain/records/versions';
import { getFullName, getInitials } from '@/domain/scouts/names';
import type { DuplicatePair } from '@/domain/sharing/duplicateScouts';
import { planDuplicateScoutMerge } from '@/domain/sharing/mergeDuplicateScouts';
import { formatDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/text';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { formatScoutDetail } from './formatScoutDetail';

export function DuplicatePairRows({ pair: [first, second] }: { pair: DuplicatePair }) {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { commitPlan, isSaving } = useCommit();

  async function mergeDuplicateScouts() {
    const isConfirmed = await showDialog({
      title: t('sharing.duplicates.confirmTitle'),
      message: t('sharing.duplicates.confirmMessage', { name: first.scout.firstName }),
      confirmLabel: t('sharing.duplicates.confirm'),
    });
    if (!isConfirmed) return;
    await commitPlan(
      (troop, { now }) => planDuplicateScoutMerge(troop, first.scout.id, second.scout.id, now),
      ({ canonicalScout }) => t('sharing.duplicates.done', { name: getFullName(canonicalScout) }),
    );
  }

  return (
    <>
      <CandidateRow records={first} />
      <CandidateRow records={second} />
      <PanelCell>
        <Button
          variant="primary"
          icon={Merge}
          label={t('sharing.duplicates.action')}
          isBusy={isSaving}
          onPress={mergeDuplicateScouts}
        />
      </PanelCell>
    </>
  );
}

function CandidateRow({ records }: { records: ScoutRecords }) {
  const { t } = useTranslation();
  const { scout, requirementCompletions, badgesEarned } = records;
  const { birthDate, memberId } = scout;
  const lines = [
    formatScoutDetail(records),
    joinDetails(
      t('sharing.duplicates.requirementCount', {
        count: excludeDeleted(requirementCompletions).length,
      }),
      t('common.badgeCount', { count: excludeDeleted(badgesEarned).length }),
    ),
    joinDetails(
      birthDate && t('sharing.duplicates.born', { date: formatDate(birthDate) }),
      memberId && t('sharing.duplicates.memberId', { memberId }),
    ),
  ];
  return (
    <ListRow
      leading={<Tile text={getInitials(scout)} />}
      title={getFullName(scout)}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}
