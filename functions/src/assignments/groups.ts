import { sort } from 'd3-array';

import { resolveAssignees } from '@/logic/assignees';
import { AppError } from '@/logic/errors';
import { LIMITS } from '@/logic/limits';

import { getTeamCollection, readAllDocuments, readDocuments } from '../documents';
import type { CallableHandler } from '../feature';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';
import { getMembershipRef } from '../teams/memberships';

export const saveGroup: CallableHandler<'saveGroup'> = async (
  context,
  { teamId, groupId, name, playerIds },
) => {
  const groupCollection = getTeamCollection(context, teamId, 'groups');
  const membershipRefs = sort(new Set(playerIds)).map((playerId) =>
    getMembershipRef(context, teamId, playerId),
  );
  await context.firestore.runTransaction(async (transaction) => {
    const otherGroups = (await readDocuments(groupCollection, transaction)).filter(
      ({ id }) => id !== groupId,
    );
    if (otherGroups.length >= LIMITS.groupsPerTeam)
      throw new AppError('groupLimit', `teamId ${teamId} already has ${otherGroups.length} groups`);
    if (otherGroups.some((group) => group.name.toLowerCase() === name.toLowerCase())) {
      throw new AppError('groupNameTaken', `name is used by another group of teamId ${teamId}`);
    }
    const memberships = (await readAllDocuments(transaction, membershipRefs)).filter(
      (membership) => membership !== undefined,
    );
    transaction.set(groupCollection.doc(groupId), {
      id: groupId,
      teamId,
      name,
      playerIds: resolveAssignees({ type: 'players', playerIds }, memberships, []),
    });
    markRosterChanged(context, teamId, transaction, 'groups');
  });
  await reconcileTeam(context, teamId);
};

export const deleteGroup: CallableHandler<'deleteGroup'> = async (context, { teamId, groupId }) => {
  await context.firestore.runTransaction(async (transaction) => {
    transaction.delete(getTeamCollection(context, teamId, 'groups').doc(groupId));
    markRosterChanged(context, teamId, transaction, 'groups');
  });
  await reconcileTeam(context, teamId);
};
