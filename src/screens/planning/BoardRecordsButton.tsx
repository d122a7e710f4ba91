import FileBadge from 'lucide-react-native/icons/file-badge';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { groupReviewCandidates } from '@/domain/planning/reviewCandidates';
import type { Roster } from '@/domain/scouts/roster';
import { useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';

/** Opens the advancement records with the scouts who are ready for a board selected. */
export function BoardRecordsButton({ roster }: { roster: Roster }) {
  const createLink = useCreateLink();
  const { boardCandidates } = groupReviewCandidates(roster, useToday());
  const scoutIds = boardCandidates.map(({ records }) => records.scout.id);
  return (
    <Button
      icon={FileBadge}
      label={t('papers.records.print')}
      onPress={createLink('AdvancementRecords', { scoutIds })}
    />
  );
}
