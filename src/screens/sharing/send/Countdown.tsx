import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressTrack } from '@/components/ui/ProgressBar';
import { useServices } from '@/context/contexts';
import { t } from '@/i18n';
import type { OutgoingShare } from './useSharePolling';

const TICK_INTERVAL_MS = 250;

function formatMinutesAndSeconds(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function Countdown({
  expiresAtMs,
  lifetimeMs,
}: Pick<OutgoingShare, 'expiresAtMs' | 'lifetimeMs'>) {
  const { getNow } = useServices();
  // Timers pause in the background, so each tick reads the clock instead of counting.
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [getNow]);

  const remainingMs = Math.min(Math.max(expiresAtMs - now.getTime(), 0), lifetimeMs);
  return (
    <>
      <ProgressTrack fraction={remainingMs / lifetimeMs} />
      <AppText role="timer" variant="caption" tone="secondary" align="center" style={styles.time}>
        {t('sharing.openShare.countdown', { time: formatMinutesAndSeconds(remainingMs) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
