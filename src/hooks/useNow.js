import { useEffect, useState } from 'react';
import { useAdapters } from './useApp.js';

/** The current instant, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = 30_000) {
  const { device } = useAdapters();
  const [nowMs, setNowMs] = useState(device.getDeviceTime);

  useEffect(() => {
    const refreshTime = () => setNowMs(device.getDeviceTime());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = device.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device, intervalMs]);

  return new Date(nowMs).toISOString();
}
