/** Shown for every unknown value. */
export const UNKNOWN_VALUE_TEXT = '–';

/** "5:00" or "1:02:30", for durations and paces. Rounds before splitting, so 299.6 gives "5:00". */
export function formatDuration(durationSec: number | null | undefined): string {
  if (durationSec === null || durationSec === undefined || !Number.isFinite(durationSec))
    return UNKNOWN_VALUE_TEXT;
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const secondsText = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
