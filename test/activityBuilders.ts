import { randomUUID } from 'node:crypto';
import { createAttendance } from '@/domain/activities/activityChanges';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { createRecord } from '@/domain/records/edits';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Activity, PositionTerm } from '@/domain/records/types';
import { OUTING_FIELDS } from '../dev/sample/sampleOutings';
import { buildTroop, NOW, TODAY } from './builders';

const createVersion = () => createRecord(randomUUID(), {}, NOW);

export function buildActivity(fields: Partial<Activity> = {}): Activity {
  return {
    ...createVersion(),
    name: 'Campout',
    occurredOn: '2026-06-01',
    ...OUTING_FIELDS,
    ...fields,
  };
}

export function addAttendances(
  records: ScoutRecords,
  activities: readonly Activity[],
): ScoutRecords {
  return {
    ...records,
    attendances: activities.map(({ id }) => createAttendance(records, id, NOW)),
  };
}

export type TermOptions = Pick<PositionTerm, 'startedOn'> & Partial<PositionTerm>;

export function addPositionTerms(
  records: ScoutRecords,
  terms: readonly TermOptions[],
): ScoutRecords {
  const defaults = { scoutId: records.scout.id, positionId: 'scribe', endedOn: null };
  return {
    ...records,
    positionTerms: terms.map((term) => ({ ...createVersion(), ...defaults, ...term })),
  };
}

export function buildRuleContext(activities: readonly Activity[] = []): RuleContext {
  return { today: TODAY, activityById: buildTroop([], activities).activityById };
}
