import FileBadge from 'lucide-react-native/icons/file-badge';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/context/contexts';
import { groupReviewCandidates } from '@/domain/planning/reviewCandidates';
import type { Roster } from '@/domain/scouts/roster';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { t } from '@/i18n';

/** Opens the advancement records with the scouts who are ready for a board selected. */
export function BoardRecordsButton({ roster }: { roster: Roster }) {
  const navigation = useTabNavigation();
  const today = useToday();

  function openRecords() {
    const { boardCandidates } = groupReviewCandidates(roster, today);
    const scoutIds = boardCandidates.map(({ records }) => records.scout.id);
    navigation.navigate('AdvancementRecords', { scoutIds });
  }

  return <Button icon={FileBadge} label={t('papers.records.print')} onPress={openRecords} />;
}
