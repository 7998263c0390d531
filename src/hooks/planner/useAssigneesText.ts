import { createSelectedMembershipsQuery } from '@/firebase/queries/planner';
import { describeAssignees } from '@/i18n/describeAssignees';
import type { Assignees } from '@/logic/model/task';

import { useActiveTeam } from '../useActiveTeam';
import { useFormatter } from '../useFormatter';
import { useLiveQuery } from '../useLiveQuery';
import { useGroups } from '../useRoster';
import { useTranslation } from '../useTranslation';

const MAX_NAMED_PLAYERS = 3;

/** Names the groups, or up to three players; more are counted. */
export function useAssigneesText(assignees: Assignees): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { teamId } = useActiveTeam();
  const { data: groups } = useGroups(assignees.type === 'groups');
  const playerIds = assignees.type === 'players' ? assignees.playerIds : [];
  const namesPlayers = playerIds.length > 0 && playerIds.length <= MAX_NAMED_PLAYERS;
  const { data: players } = useLiveQuery(
    namesPlayers ? createSelectedMembershipsQuery(teamId, playerIds) : null,
  );
  return describeAssignees(assignees, { groups, players }, t, formatter);
}
