import { useCallback } from 'react';
import { useServices } from '@/context/contexts';
import { toCalendarDate } from '@/domain/dates';
import type { Clock } from '@/domain/reconciliation/types';
import { toVersion } from '@/domain/records/versions';

/** Returns a stable function that reads the current instant and local date. */
export function useClock(): () => Clock {
  const { getNow } = useServices();
  return useCallback(() => {
    const now = getNow();
    return { now: toVersion(now.getTime()), today: toCalendarDate(now) };
  }, [getNow]);
}
