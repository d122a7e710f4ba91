import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 400;

/** True once `isBusy` has lasted `SPINNER_DELAY_MS`. In a quick save, a spinner would only flicker. */
export function useIsSpinnerShown(isBusy: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isBusy) return;
    const timeout = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setHasDelayElapsed(false);
    };
  }, [isBusy]);
  return isBusy && hasDelayElapsed;
}
