import { useMemo } from 'react';

import { createAbsencesQuery } from '@/firebase/queries/core';
import { getAbsentUntilByPlayerId } from '@/logic/teams/absences';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentDate } from '../useCurrentTime';
import { useLiveQuery } from '../useLiveQuery';
import { useGroups } from '../useRoster';

/** The groups and current absences that the Roster shows to staff. For a player nothing is read. */
export function useRosterDetails() {
  const { teamId, timeZone, isStaff } = useActiveTeam();
  const currentDate = useCurrentDate(timeZone);
  const { data: groups } = useGroups(isStaff);
  const { data: absences } = useLiveQuery(isStaff ? createAbsencesQuery(teamId) : null);
  const absentUntilByPlayerId = useMemo(
    () => absences && getAbsentUntilByPlayerId(absences, currentDate),
    [absences, currentDate],
  );
  return { groups, absentUntilByPlayerId };
}
