import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../domain/progress/dates';
import { useCore } from '../useCore';
import { useOnResume } from '../useOnResume';

/** Reads the clock at each full minute and on resume, which catches midnight and clock changes. */
export function useClockUpkeep() {
  const { now, refresh } = useStore(useCore().stores.time);

  useOnResume(refresh);
  useEffect(() => {
    const timer = setTimeout(refresh, MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, refresh]);
}
