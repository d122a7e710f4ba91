import { areCountersMet, type Counter } from '@/domain/eligibility/counters';
import type { PositionTime } from '@/domain/eligibility/positionTime';
import type { RequirementHint } from '@/domain/eligibility/requirementHints';
import { t } from '@/i18n';
import { formatDate } from './dates';
import { formatNumber, joinDetails } from './text';

export function formatCounters(counters: readonly Counter[]): string {
  const isMet = areCountersMet(counters);
  const texts = counters.map(({ unit, actual, target }) =>
    isMet
      ? t(`eligibility.total.${unit}`, { count: actual })
      : t(`eligibility.progress.${unit}`, {
          actual: formatNumber(Math.min(actual, target)),
          count: target,
        }),
  );
  return joinDetails(...texts);
}

export function formatUnmetPositionTime(positionTime: PositionTime): string {
  switch (positionTime.status) {
    case 'sufficient':
      return t('eligibility.position.eligibleOn', { date: formatDate(positionTime.eligibleOn) });
    case 'interrupted':
      return t('eligibility.position.interrupted', { count: positionTime.missingDayCount });
    case 'notQualifying':
      return t('eligibility.position.notQualifying');
  }
}

function formatHintProgress(hint: RequirementHint): string {
  switch (hint.type) {
    case 'tenure':
      return t(hint.isMet ? 'eligibility.eligibleSince' : 'eligibility.eligibleOn', {
        date: formatDate(hint.eligibleOn),
      });
    case 'counters':
      return joinDetails(
        formatCounters(hint.counters),
        hint.excludedCount > 0 && t('eligibility.beforeJoinDate', { count: hint.excludedCount }),
      );
    case 'unknownRankDate':
    case 'invalidRankDate':
      return t(`eligibility.${hint.type}`, { rank: hint.rank.title });
    case 'position':
      return joinDetails(
        hint.positionTime.position.title,
        !hint.isMet && formatUnmetPositionTime(hint.positionTime),
      );
  }
}

/** Returns undefined when `hint` is null. */
export function formatHint(hint: RequirementHint | null): string | undefined {
  return hint
    ? joinDetails(formatHintProgress(hint), hint.isMet && t('eligibility.ready'))
    : undefined;
}
