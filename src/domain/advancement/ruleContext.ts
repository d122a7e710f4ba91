import type { CalendarDate } from '../dates';
import type { Troop } from '../records/troop';

/** The inputs that advancement rules need in addition to one scout's records. */
export interface RuleContext {
  today: CalendarDate;
  activityById: Troop['activityById'];
}
