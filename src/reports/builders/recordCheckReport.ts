import type { CalendarDate } from '@/domain/dates';
import { listScoutsWithIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatRecordIssue } from '@/formatting/recordIssues';
import { t } from '@/i18n';
import type { Report } from '../report';

export function buildRecordCheckReport(roster: Roster, today: CalendarDate): Report {
  return {
    title: t('recordCheck.title'),
    sections: listScoutsWithIssues(roster, today).map(({ records, issues }) => ({
      title: getFullName(records.scout),
      caption: t('recordCheck.issueCount', { count: issues.length }),
      rows: issues.map((issue) => ({ label: formatRecordIssue(issue) })),
    })),
  };
}
