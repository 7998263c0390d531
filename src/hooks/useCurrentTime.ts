import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate, MINUTE_MS } from '@/logic/time';

/** The current time, renewed at each multiple of `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, intervalMs - (Date.now() % intervalMs));
    }
    function updateTime(): void {
      clearTimeout(timer);
      setCurrentTimeMs(Date.now());
      scheduleUpdate();
    }
    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return currentTimeMs;
}

export function useCurrentDate(timeZone: string): LocalDate {
  return getLocalDate(useCurrentTime(), timeZone);
}
