import type { Absence } from '../model/team';
import { sortByValue } from '../sorting';
import { addDays, countDaysBetween, type LocalDate } from '../time';

export type DateRange = Pick<Absence, 'startDate' | 'endDate'>;
type AbsencePeriod = 'current' | 'upcoming' | 'past';

function getAbsencePeriod({ startDate, endDate }: DateRange, currentDate: LocalDate): AbsencePeriod {
  if (endDate < currentDate) return 'past';
  return startDate > currentDate ? 'upcoming' : 'current';
}

/** Both ends count. */
export function countAbsenceDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function createDateRange(startDate: LocalDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

/** Keeps `endDate`, unless `startDate` passes it; the range then keeps its length. */
export function moveStartDate(range: DateRange, startDate: LocalDate): DateRange {
  return startDate <= range.endDate
    ? { startDate, endDate: range.endDate }
    : createDateRange(startDate, countAbsenceDays(range));
}

/** Within each period, the absence that starts or ends nearest to `currentDate` comes first. */
export function groupAbsencesByPeriod<Range extends DateRange>(
  absences: readonly Range[],
  currentDate: LocalDate,
): Record<AbsencePeriod, Range[]> {
  const selectPeriod = (period: AbsencePeriod) =>
    absences.filter((absence) => getAbsencePeriod(absence, currentDate) === period);
  return {
    current: sortByValue(selectPeriod('current'), ({ endDate }) => endDate),
    upcoming: sortByValue(selectPeriod('upcoming'), ({ startDate }) => startDate),
    past: sortByValue(selectPeriod('past'), ({ endDate }) => endDate, 'descending'),
  };
}

/** The last absent date of each player who is absent on `currentDate`. Overlapping and adjacent ranges merge. */
export function getAbsentUntilByPlayerId(
  absences: readonly (DateRange & Pick<Absence, 'playerId'>)[],
  currentDate: LocalDate,
): Map<string, LocalDate> {
  const absentUntilByPlayerId = new Map<string, LocalDate>();
  for (const absence of sortByValue(absences, ({ startDate }) => startDate)) {
    const absentUntil = absentUntilByPlayerId.get(absence.playerId);
    const nextDate = absentUntil ? addDays(absentUntil, 1) : currentDate;
    if (getAbsencePeriod(absence, nextDate) === 'current')
      absentUntilByPlayerId.set(absence.playerId, absence.endDate);
  }
  return absentUntilByPlayerId;
}
