import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/context/contexts';
import { listAtRiskDeadlines } from '@/domain/planning/deadlineRisk';
import { groupReviewCandidates } from '@/domain/planning/reviewCandidates';
import type { Roster } from '@/domain/scouts/roster';
import { formatFirstNames } from '@/formatting/scouts';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { formatDeadline } from '@/reports/builders/eagleStatus';

export function TroopNotices({ roster }: { roster: Roster }) {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const today = useToday();
  const readyScouts = groupReviewCandidates(roster, today).boardCandidates.map(
    ({ records }) => records,
  );
  const atRiskDeadlines = listAtRiskDeadlines(roster, today);
  if (readyScouts.length === 0 && atRiskDeadlines.length === 0) return null;

  const nextDeadline = atRiskDeadlines.find(({ deadline }) => deadline.date >= today);
  const atRiskDetail = nextDeadline
    ? t('planning.notices.atRiskDetail', {
        name: nextDeadline.records.scout.firstName,
        deadline: formatDeadline(nextDeadline.deadline),
      })
    : formatFirstNames(atRiskDeadlines.map(({ records }) => records));

  return (
    <Panel>
      {readyScouts.length > 0 && (
        <MenuRow
          icon={ClipboardCheck}
          iconTone="success"
          title={t('planning.notices.boards', { count: readyScouts.length })}
          detail={formatFirstNames(readyScouts)}
          onPress={() => navigation.navigate('BoardsOfReview')}
        />
      )}
      {atRiskDeadlines.length > 0 && (
        <MenuRow
          icon={Hourglass}
          iconTone="warning"
          title={t('planning.notices.atRisk', { count: atRiskDeadlines.length })}
          detail={atRiskDetail}
          onPress={() => navigation.navigate('TroopEaglePath')}
        />
      )}
    </Panel>
  );
}
