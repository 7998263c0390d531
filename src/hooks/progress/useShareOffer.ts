import { createRecentOwnPostsQuery } from '@/firebase/queries/feed';
import { isOfferShared, listShareOffers, type ShareOffer } from '@/logic/feed/shareOffers';
import { getTeamCollectionPath } from '@/logic/paths';
import { useIsOffline, useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useDraft } from '../useDraft';
import { useLiveQuery } from '../useLiveQuery';
import { useOwnAssignmentHistory } from './useAssignmentHistory';
import { usePersonalBests } from './usePersonalBests';

const MAX_DISMISSED_ID_COUNT = 20;

/** The player's latest personal best or streak milestone that is neither shared nor dismissed. */
export function useShareOffer() {
  const { teamId, userId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const isOffline = useIsOffline();
  const pendingItems = useSyncState((state) => state.pendingItems);
  const [dismissedIds = [], setDismissedIds] = useDraft<string[]>(`dismissedOffers:${teamId}`);
  const { data: assignments = [] } = useOwnAssignmentHistory().result;
  const { data: bests = [] } = usePersonalBests({ userId, teamId: null });
  const offers = listShareOffers(assignments, bests, currentTimeMs).filter(
    ({ id }) => !dismissedIds.includes(id),
  );
  const { data: uploadedPosts } = useLiveQuery(
    offers.length > 0 ? createRecentOwnPostsQuery(teamId, userId) : null,
  );
  const ownPosts = applyPendingWrites(
    uploadedPosts ?? [],
    getTeamCollectionPath(teamId, 'posts'),
    pendingItems,
  );
  return {
    offer: uploadedPosts || isOffline ? offers.find((offer) => !isOfferShared(offer, ownPosts)) : undefined,
    dismissOffer: ({ id }: ShareOffer) =>
      setDismissedIds([...dismissedIds, id].slice(-MAX_DISMISSED_ID_COUNT)),
  };
}
