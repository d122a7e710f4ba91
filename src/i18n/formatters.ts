import dayjs from 'dayjs';
import {
  getBadge,
  getRank,
  getRequirement,
  type MeritBadge,
  type Rank,
  type Requirement,
} from '@/catalogue';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getAge, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { FIELD_ERROR_CODES } from '@/domain/formFields';
import type { ScoutRecords } from '@/domain/records/troop';
import { t } from '.';

/** A report formats few distinct dates many times. */
const formattedDateCache = new Map<CalendarDate, string>();

export function formatDate(date: CalendarDate): string {
  const formattedDate = formattedDateCache.get(date) ?? dayjs(date).format('MMM D, YYYY');
  formattedDateCache.set(date, formattedDate);
  return formattedDate;
}

/** Formats the local date of the UTC instant `instant`. */
export function formatInstantDate(instant: string): string {
  return formatDate(toCalendarDate(new Date(instant)));
}

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "A, B and C", or "A, B and 4 more" when `items` exceeds `maxItemCount`. */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const omittedCount = items.length - maxItemCount;
  const parts =
    omittedCount > 0
      ? [...items.slice(0, maxItemCount), t('common.moreCount', { count: omittedCount })]
      : items;
  const lastItem = parts.at(-1) ?? '';
  if (parts.length < 2) return lastItem;
  return t('common.list', { leadingItems: parts.slice(0, -1).join(', '), lastItem });
}

export function formatCurrentRank(rank: Rank | null): string {
  return rank?.title ?? t('common.rankNone');
}

/** Returns a name such as "Second Class 2f". */
export function formatRequirementName(requirement: Requirement): string {
  return `${getRank(requirement.rankCode).title} ${requirement.number}`;
}

export function formatItemName({ type, id }: AdvancementItem): string {
  return type === 'badge' ? getBadge(id).name : formatRequirementName(getRequirement(id));
}

export function formatAlternatives(badges: readonly MeritBadge[]): string {
  return badges.map((badge) => badge.name).join(t('common.alternativeSeparator'));
}

export function formatRankAndPatrol(records: ScoutRecords): string {
  return joinDetails(formatCurrentRank(getRankProgress(records).currentRank), records.scout.patrol);
}

export function formatAge(birthDate: CalendarDate | null, today: CalendarDate): string {
  const age = getAge(birthDate, today);
  return age === null ? t('common.ageUnknown') : t('common.age', { age });
}

/** Translates a `FieldErrorCode`. Returns undefined when `message` is absent. */
export function formatFieldError(message: string | null | undefined): string | undefined {
  if (!message) return undefined;
  const code = FIELD_ERROR_CODES.find((candidate) => candidate === message);
  return t(`common.fieldErrors.${code ?? 'invalid'}`);
}
