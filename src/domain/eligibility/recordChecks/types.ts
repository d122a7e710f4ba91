import type { Rank, RankCode } from '@/catalogue';
import type { AdvancementItem } from '../../advancement/completions';
import type { CalendarDate } from '../../dates';
import type { Counter } from '../counters';

export type ProfileDateField = 'birthDate' | 'joinDate';

/** The record that a person corrects to resolve an issue. A `rank` is a backfilled rank. */
export type IssueSubject =
  AdvancementItem | { type: 'rank'; id: RankCode } | { type: 'profile'; id: ProfileDateField };

/** A failed record check: a contradiction in one scout's records. */
export type RecordIssue = { subject: IssueSubject } & (
  | { type: 'rankOrder'; rank: Rank; date: CalendarDate; lowerRank: Rank; lowerDate: CalendarDate }
  | { type: 'rankTooSoon'; rank: Rank; date: CalendarDate; eligibleOn: CalendarDate }
  /** A null `eligibleOn` means that the records never complete the months. */
  | { type: 'tenure' | 'position'; date: CalendarDate; eligibleOn: CalendarDate | null }
  | { type: 'badgeCount'; date: CalendarDate; counters: Counter[] }
  | { type: 'afterAgeLimit'; birthday: CalendarDate }
  | { type: 'beforeJoinDate'; date: CalendarDate; joinDate: CalendarDate }
  | { type: 'manyBeforeJoinDate'; completionCount: number; joinDate: CalendarDate }
  | { type: 'beforeBadgeStart'; date: CalendarDate; startedOn: CalendarDate }
  | { type: 'discontinuedBadge'; date: CalendarDate }
  | { type: 'age'; age: number }
);
