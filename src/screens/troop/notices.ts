import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Medal from 'lucide-react-native/icons/medal';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { STEP_NAMES } from '@/domain/awards/awardSteps';
import { countPendingAwards } from '@/domain/awards/pendingAwards';
import { addDays, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { listScoutsWithIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import { listAtRiskDeadlines } from '@/domain/planning/deadlineRisk';
import { groupReviewCandidates } from '@/domain/planning/reviewCandidates';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import type { Settings } from '@/domain/records/types';
import { getActiveRoster } from '@/domain/scouts/roster';
import { formatFirstNames } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import type { Destination } from '@/hooks/useLinks';
import { t } from '@/i18n';
import type { ScreenParamList } from '@/navigation/routes';
import { formatAtRiskSummary } from '@/reports/builders/eagleStatus';
import type { Tone } from '@/theme';

const MAX_BACKUP_AGE_DAYS = 30;

export interface Notice {
  type: 'deadlines' | 'boards' | 'awards' | 'recordChecks' | 'backup' | 'troopName';
  icon: LucideIcon;
  iconTone: Tone;
  title: string;
  detail?: string;
  /** Absent for the backup notice, which opens a sheet. */
  destination?: Destination<ScreenParamList>;
}

interface NoticeContext {
  troop: Troop;
  settings: Settings;
  today: CalendarDate;
}

function formatNames(items: readonly { records: ScoutRecords }[], troop: Troop): string {
  return formatFirstNames(
    items.map(({ records }) => records),
    getActiveRoster(troop),
  );
}

function findDeadlineNotice({ troop, today }: NoticeContext): Notice | null {
  const deadlines = listAtRiskDeadlines(getActiveRoster(troop), today);
  if (deadlines.length === 0) return null;
  return {
    type: 'deadlines',
    icon: Hourglass,
    iconTone: 'warning',
    title: t('planning.notices.atRisk', { count: deadlines.length }),
    detail: formatAtRiskSummary(deadlines, getActiveRoster(troop), today),
    destination: ['TroopEaglePath'],
  };
}

function findBoardNotice({ troop, today }: NoticeContext): Notice | null {
  const { boardCandidates } = groupReviewCandidates(getActiveRoster(troop), today);
  if (boardCandidates.length === 0) return null;
  return {
    type: 'boards',
    icon: ClipboardCheck,
    iconTone: 'success',
    title: t('planning.notices.boards', { count: boardCandidates.length }),
    detail: formatNames(boardCandidates, troop),
    destination: ['BoardsOfReview'],
  };
}

function findAwardNotice({ troop }: NoticeContext): Notice | null {
  const counts = countPendingAwards(troop);
  const firstStep = STEP_NAMES.find((name) => counts[name] > 0);
  if (!firstStep) return null;
  const details = (['purchase', 'presentation'] as const)
    .filter((name) => name !== firstStep && counts[name] > 0)
    .map((name) => t(`troop.notices.awardDetails.${name}`, { count: counts[name] }));
  return {
    type: 'awards',
    icon: counts.report > 0 ? Send : Medal,
    iconTone: 'info',
    title: t(`troop.notices.awards.${firstStep}`, { count: counts[firstStep] }),
    detail: joinDetails(...details),
    destination: ['Awards'],
  };
}

function findRecordCheckNotice({ troop, today }: NoticeContext): Notice | null {
  const scouts = listScoutsWithIssues(getActiveRoster(troop), today);
  if (scouts.length === 0) return null;
  return {
    type: 'recordChecks',
    icon: TriangleAlert,
    iconTone: 'warning',
    title: t('troop.notices.recordChecks', { count: scouts.length }),
    detail: formatNames(scouts, troop),
    destination: ['RecordCheck'],
  };
}

function findBackupNotice({ settings: { lastBackupAt }, today }: NoticeContext): Notice | null {
  const minBackupDate = addDays(today, -MAX_BACKUP_AGE_DAYS);
  if (lastBackupAt && toCalendarDate(new Date(lastBackupAt)) >= minBackupDate) return null;
  return {
    type: 'backup',
    icon: DatabaseBackup,
    iconTone: 'warning',
    title: t('troop.notices.backup'),
  };
}

function findTroopNameNotice({ settings }: NoticeContext): Notice | null {
  if (settings.troopName !== '') return null;
  return {
    type: 'troopName',
    icon: Flag,
    iconTone: 'accent',
    title: t('troop.notices.troopName'),
    detail: t('troop.notices.troopNameDetail'),
    destination: ['NameSetting', { settingName: 'troopName' }],
  };
}

/** Returns what needs attention, most urgent first. */
export function listNotices(context: NoticeContext): Notice[] {
  return [
    findDeadlineNotice,
    findBoardNotice,
    findAwardNotice,
    findRecordCheckNotice,
    findBackupNotice,
    findTroopNameNotice,
  ].flatMap((findNotice) => findNotice(context) ?? []);
}
