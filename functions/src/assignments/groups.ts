import { resolveAssignees } from '@/logic/assignees';
import { AppError } from '@/logic/errors';
import { LIMITS } from '@/logic/limits';

import { getTeamCollection, readDocuments } from '../documents';
import type { CallableHandler } from '../feature';
import { markRosterChanged, reconcileTeam } from '../tasks/rosterChanges';

export const saveGroup: CallableHandler<'saveGroup'> = async (
  context,
  { teamId, groupId, name, playerIds },
) => {
  const groupCollection = getTeamCollection(context, teamId, 'groups');
  const memberships = await readDocuments(getTeamCollection(context, teamId, 'memberships'));
  await context.firestore.runTransaction(async (transaction) => {
    const otherGroups = (await readDocuments(groupCollection, transaction)).filter(
      ({ id }) => id !== groupId,
    );
    if (otherGroups.length >= LIMITS.groupsPerTeam)
      throw new AppError('groupLimit', `teamId ${teamId} already has ${otherGroups.length} groups`);
    if (otherGroups.some((group) => group.name.toLowerCase() === name.toLowerCase())) {
      throw new AppError('groupNameTaken', `name is used by another group of teamId ${teamId}`);
    }
    transaction.set(groupCollection.doc(groupId), {
      id: groupId,
      teamId,
      name,
      playerIds: resolveAssignees({ type: 'players', playerIds }, memberships, []),
    });
    markRosterChanged(context, teamId, transaction);
  });
  await reconcileTeam(context, teamId);
};

export const deleteGroup: CallableHandler<'deleteGroup'> = async (context, { teamId, groupId }) => {
  await context.firestore.runTransaction(async (transaction) => {
    transaction.delete(getTeamCollection(context, teamId, 'groups').doc(groupId));
    markRosterChanged(context, teamId, transaction);
  });
  await reconcileTeam(context, teamId);
};
