type CounterUnit =
  | 'badges'
  | 'requiredBadges'
  | 'serviceHours'
  | 'conservationHours'
  | 'nights'
  | 'activities'
  | 'outdoorActivities'
  | 'overnightActivities';

/** Progress toward one quantity of a requirement. */
export interface Counter {
  unit: CounterUnit;
  actual: number;
  target: number;
}

export function areCountersMet(counters: readonly Counter[]): boolean {
  return counters.every(({ actual, target }) => actual >= target);
}
