import { queryUserMemberships } from './memberships';
import { readUser } from '../documents';
import type { Trigger } from '../feature';

/** User documents are private, so teammates read a copy of the name in each active membership. */
export const copyDisplayName: Trigger = {
  document: 'users/{userId}',
  async handleEvent(context, { params: { userId }, before, after }) {
    if (!userId || !before || !after || before.displayName === after.displayName) return;
    await context.firestore.runTransaction(async (transaction) => {
      const user = await readUser(context, userId, transaction);
      if (!user) return;
      const { displayName } = user;
      const memberships = await transaction.get(queryUserMemberships(context, userId));
      for (const membership of memberships.docs) {
        if (membership.data().displayName !== displayName)
          transaction.update(membership.ref, { displayName });
      }
    });
  },
};
