import { isSubjectShared } from '@/logic/feed/postSubjects';
import { listShareOffers, type ShareOffer } from '@/logic/feed/shareOffers';

import { useOwnPosts } from '../feed/useOwnPosts';
import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useDraft } from '../useDraft';
import { useOwnAssignmentHistory } from './useAssignmentHistory';
import { usePersonalBests } from './usePersonalBests';

const MAX_DISMISSED_ID_COUNT = 20;

/** The player's latest personal best or streak milestone that is neither shared nor dismissed. */
export function useShareOffer() {
  const { teamId, userId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const [dismissedIds = [], setDismissedIds] = useDraft<string[]>(`dismissedOffers:${teamId}`);
  const { data: assignments = [] } = useOwnAssignmentHistory().result;
  const { data: bests = [] } = usePersonalBests({ userId, teamId: null });
  const offers = listShareOffers(assignments, bests, currentTimeMs).filter(
    ({ id }) => !dismissedIds.includes(id),
  );
  const { data: ownPosts } = useOwnPosts(offers);
  return {
    offer: ownPosts && offers.find((offer) => !isSubjectShared(offer, ownPosts)),
    dismissOffer: ({ id }: ShareOffer) =>
      setDismissedIds([...dismissedIds, id].slice(-MAX_DISMISSED_ID_COUNT)),
  };
}
