import { useCallback, useEffect, useMemo, useState } from 'react';

import { useTeamAlarms } from '@/hooks/notifications/useTeamAlarms';
import {
  type ActiveTeam,
  ActiveTeamContext,
  useActiveTeam,
  useOwnMemberships,
  useTeam,
} from '@/hooks/useActiveTeam';
import { isActivePlayer, type Membership } from '@/logic/model/team';
import { getServices } from '@/services';
import type { LocalAlarm } from '@/services/account';

interface AlarmSourceProps {
  onAlarmsChanged(teamId: string, alarms: LocalAlarm[]): void;
}

function TeamAlarmSource({ onAlarmsChanged }: AlarmSourceProps) {
  const { teamId } = useActiveTeam();
  const alarms = useTeamAlarms();
  useEffect(() => {
    if (alarms) onAlarmsChanged(teamId, alarms);
  }, [teamId, alarms, onAlarmsChanged]);
  return null;
}

/** Provides the team of `membership` as the context's team, so that teams in the background get alarms too. */
function MembershipAlarmSource({
  membership,
  ...sourceProps
}: AlarmSourceProps & { membership: Membership }) {
  const { teamId, userId, role } = membership;
  const { data: team } = useTeam(teamId);
  const playerTeam = useMemo<ActiveTeam | null>(
    () =>
      team ? { team, teamId, timeZone: team.timeZone, userId, role, isStaff: false, isOwner: false } : null,
    [team, teamId, userId, role],
  );
  return (
    <ActiveTeamContext value={playerTeam}>
      {playerTeam && <TeamAlarmSource {...sourceProps} />}
    </ActiveTeamContext>
  );
}

/** Keeps the phone's alarms equal to the reminders of every team in which the user is a player. Draws nothing. */
export function LocalAlarms() {
  const { data: memberships } = useOwnMemberships();
  const playerMemberships = useMemo(() => memberships?.filter(isActivePlayer), [memberships]);
  const [alarmsByTeamId, setAlarmsByTeamId] = useState<Record<string, LocalAlarm[]>>({});
  const storeAlarms = useCallback(
    (teamId: string, alarms: LocalAlarm[]) =>
      setAlarmsByTeamId((current) => ({ ...current, [teamId]: alarms })),
    [],
  );

  useEffect(() => {
    if (!playerMemberships) return;
    const alarmLists = playerMemberships.map(({ teamId }) => alarmsByTeamId[teamId]);
    // The alarms of the last launch stay until there is something to replace them with.
    if (alarmLists.length > 0 && alarmLists.every((alarms) => !alarms)) return;
    const { notificationScheduler, crashReporter } = getServices();
    notificationScheduler
      .replaceAlarms(alarmLists.flatMap((alarms) => alarms ?? []))
      .catch(crashReporter.reportError);
  }, [playerMemberships, alarmsByTeamId]);

  return playerMemberships?.map((membership) => (
    <MembershipAlarmSource key={membership.teamId} membership={membership} onAlarmsChanged={storeAlarms} />
  ));
}
