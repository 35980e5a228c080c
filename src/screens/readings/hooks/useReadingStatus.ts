import { useEffect, useState } from 'react';

import { getReadingStatus } from '../../../features/readings';
import type { Reading } from '../../../features/records';
import { useServices } from '../../../hooks/useServices';

const CHECK_INTERVAL_MS = 5_000;

/** Returns the status to show, and re-renders when a pending reading becomes stale. */
export function useReadingStatus(reading: Reading): Reading['status'] {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNow());
  const status = getReadingStatus(reading, nowMs);

  useEffect(() => {
    if (status !== 'pending') {
      return undefined;
    }
    const intervalId = setInterval(() => setNowMs(clock.getNow()), CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock, status]);

  return status;
}
