import { getBadge, getRank, getRequirement } from '@/catalogue';
import type { CompletionWarning } from '@/domain/eligibility/completionWarnings';
import type { CorrectionTarget } from '@/domain/eligibility/recordChecks/corrections';
import type { IssueSubject, RecordIssue } from '@/domain/eligibility/recordChecks/types';
import { t } from '@/i18n';
import { formatItemName } from './advancement';
import { formatDate } from './dates';
import { formatCounters } from './eligibility';

function formatIssueSubject(subject: IssueSubject): string {
  if (subject.type === 'profile') return t(`scouts.form.${subject.id}`);
  return subject.type === 'rank' ? getRank(subject.id).title : formatItemName(subject);
}

/** Returns one sentence that names the contradiction, without the scout's name. */
export function formatRecordIssue(issue: RecordIssue): string {
  const item = formatIssueSubject(issue.subject);
  const date = 'date' in issue ? formatDate(issue.date) : '';
  switch (issue.type) {
    case 'rankOrder':
      return t('recordCheck.issues.rankOrder', {
        rank: issue.rank.title,
        date,
        lowerRank: issue.lowerRank.title,
        lowerDate: formatDate(issue.lowerDate),
      });
    case 'rankTooSoon':
      return t('recordCheck.issues.tenure', {
        item: issue.rank.title,
        date,
        eligibleOn: formatDate(issue.eligibleOn),
      });
    case 'tenure':
    case 'position':
      return issue.eligibleOn === null
        ? t(`recordCheck.issues.${issue.type}Unserved`, { item, date })
        : t(`recordCheck.issues.${issue.type}`, {
            item,
            date,
            eligibleOn: formatDate(issue.eligibleOn),
          });
    case 'badgeCount':
      return t('recordCheck.issues.badgeCount', {
        item,
        date,
        counters: formatCounters(issue.counters),
      });
    case 'afterAgeLimit':
      return t('recordCheck.issues.afterAgeLimit', { item, birthday: formatDate(issue.birthday) });
    case 'beforeJoinDate':
      return t('recordCheck.issues.beforeJoinDate', {
        item,
        date,
        joinDate: formatDate(issue.joinDate),
      });
    case 'manyBeforeJoinDate':
      return t('recordCheck.issues.manyBeforeJoinDate', {
        count: issue.completionCount,
        joinDate: formatDate(issue.joinDate),
      });
    case 'beforeBadgeStart':
      return t('recordCheck.issues.beforeBadgeStart', {
        item,
        date,
        startedOn: formatDate(issue.startedOn),
      });
    case 'discontinuedBadge':
      return t('recordCheck.issues.discontinuedBadge', { item, date });
    case 'age':
      return t('recordCheck.issues.age', { count: issue.age });
  }
}

export function formatCorrectionTarget(target: CorrectionTarget): {
  title: string;
  detail?: string;
} {
  switch (target.type) {
    case 'missingPosition':
    case 'missingBadge':
      return { title: t(`recordCheck.corrections.${target.type}`) };
    case 'profile':
      return { title: t(`recordCheck.corrections.${target.id}`) };
    case 'badgeStart':
      return {
        title: t('recordCheck.corrections.badgeStart', { item: getBadge(target.id).name }),
      };
    case 'positionTerm':
      return {
        title: t('recordCheck.corrections.positionTerm', { item: target.position.title }),
        detail: t('recordCheck.corrections.termStart', { date: formatDate(target.term.startedOn) }),
      };
    default:
      return {
        title: t('recordCheck.corrections.date', { item: formatIssueSubject(target) }),
        detail: target.type === 'requirement' ? getRequirement(target.id).label : undefined,
      };
  }
}

function formatWarning(warning: CompletionWarning): string {
  if (warning.type !== 'rankDate') return formatRecordIssue(warning);
  return t('eligibility.warnings.rankDate', {
    rank: warning.rank.title,
    previousDate: formatDate(warning.previousDate),
    resultingDate: formatDate(warning.resultingDate),
  });
}

export function formatWarnings(warnings: readonly CompletionWarning[]): string {
  return warnings.map(formatWarning).join(' ');
}
