import { AppError } from '@/logic/errors';
import { isActivePlayer } from '@/logic/model/team';

import { getTeamCollection, readAllDocuments, readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { markAbsenceChanged, reconcileTeam } from '../tasks/rosterChanges';

export const saveAbsence: CallableHandler<'saveAbsence'> = async (
  context,
  { teamId, absenceId, ...range },
) => {
  const absenceRef = getTeamCollection(context, teamId, 'absences').doc(absenceId);
  await context.firestore.runTransaction(async (transaction) => {
    const [storedAbsence, membership] = await readAllDocuments(transaction, [
      absenceRef,
      getTeamCollection(context, teamId, 'memberships').doc(range.playerId),
    ]);
    if (!membership || !isActivePlayer(membership))
      throw new AppError('notFound', `playerId is not an active player of teamId ${teamId}`);
    transaction.set(absenceRef, {
      ...range,
      id: absenceId,
      teamId,
      createdAt: storedAbsence?.createdAt ?? context.currentTimeMs,
    });
    markAbsenceChanged(context, teamId, transaction, storedAbsence ? [storedAbsence, range] : [range]);
  });
  await reconcileTeam(context, teamId);
};

export const deleteAbsence: CallableHandler<'deleteAbsence'> = async (context, { teamId, absenceId }) => {
  const absenceRef = getTeamCollection(context, teamId, 'absences').doc(absenceId);
  await context.firestore.runTransaction(async (transaction) => {
    const storedAbsence = await readDocument(absenceRef, transaction);
    if (!storedAbsence) return;
    transaction.delete(absenceRef);
    markAbsenceChanged(context, teamId, transaction, [storedAbsence]);
  });
  await reconcileTeam(context, teamId);
};
