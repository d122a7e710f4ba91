import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '@/domain/dates';
import { TodayContext, useServices } from './contexts';

const REFRESH_INTERVAL_MS = 10_000;

/** Provides the local date. Polling covers midnight as well as clock and time zone changes. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getNow()));

  useEffect(() => {
    const refreshToday = () => setToday(toCalendarDate(getNow()));
    const interval = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [getNow]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
