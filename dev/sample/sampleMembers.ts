import type { CalendarDate } from '@/domain/dates';
import { reviseRecord } from '@/domain/records/edits';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import type { Random } from './random';
import { createSampleAdvancement } from './sampleAdvancement';

export interface SampleMember extends ScoutRecords {
  /** The scout has no record after this date. */
  lastActiveOn: CalendarDate;
}

export function createSampleMember(
  scout: Scout,
  lastActiveOn: CalendarDate,
  random: Random,
): SampleMember {
  return { ...createSampleAdvancement(scout, lastActiveOn, random), lastActiveOn };
}

export function archiveMember(member: SampleMember): SampleMember {
  const archivedOn = member.lastActiveOn;
  const now = `${archivedOn}T18:00:00.000Z`;
  return { ...member, scout: reviseRecord('scouts', member.scout, { archivedOn }, now) };
}

export function isActiveOn({ scout, lastActiveOn }: SampleMember, date: CalendarDate): boolean {
  return (scout.joinDate ?? date) <= date && date <= lastActiveOn;
}
