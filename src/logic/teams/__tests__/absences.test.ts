import {
  countAbsenceDays,
  createDateRange,
  getAbsentUntilByPlayerId,
  groupAbsencesByPeriod,
  moveStartDate,
} from '../absences';

function buildMarchRange(startDay: number, endDay: number) {
  return { startDate: `2027-03-${startDay}`, endDate: `2027-03-${endDay}` };
}

test('a range counts both ends, also across a clock change', () => {
  expect(createDateRange('2027-03-25', 7)).toEqual(buildMarchRange(25, 31));
  expect(countAbsenceDays(buildMarchRange(25, 31))).toBe(7);
  expect(countAbsenceDays(buildMarchRange(25, 25))).toBe(1);
});

test('moving the start keeps the end until it passes it, and then the length', () => {
  expect(moveStartDate(buildMarchRange(12, 14), '2027-03-10')).toEqual(buildMarchRange(10, 14));
  expect(moveStartDate(buildMarchRange(12, 14), '2027-03-14')).toEqual(buildMarchRange(14, 14));
  expect(moveStartDate(buildMarchRange(12, 14), '2027-03-20')).toEqual(buildMarchRange(20, 22));
});

test('an absence is current on its first and its last day, and the nearest comes first', () => {
  const absences = [
    buildMarchRange(10, 11),
    buildMarchRange(25, 26),
    buildMarchRange(15, 20),
    buildMarchRange(12, 15),
    buildMarchRange(16, 30),
    buildMarchRange(13, 14),
  ];
  expect(groupAbsencesByPeriod(absences, '2027-03-15')).toEqual({
    current: [buildMarchRange(12, 15), buildMarchRange(15, 20)],
    upcoming: [buildMarchRange(16, 30), buildMarchRange(25, 26)],
    past: [buildMarchRange(13, 14), buildMarchRange(10, 11)],
  });
});

test('overlapping and adjacent absences merge, and a gap ends the absence', () => {
  const absences = [
    { playerId: 'mia', ...buildMarchRange(19, 22) },
    { playerId: 'mia', ...buildMarchRange(14, 18) },
    { playerId: 'mia', ...buildMarchRange(15, 16) },
    { playerId: 'mia', ...buildMarchRange(24, 28) },
    { playerId: 'ada', ...buildMarchRange(10, 14) },
    { playerId: 'ada', ...buildMarchRange(16, 20) },
  ];
  expect([...getAbsentUntilByPlayerId(absences, '2027-03-15')]).toEqual([['mia', '2027-03-22']]);
});
