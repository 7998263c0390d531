import { useEffect, useState } from 'react';

import type { Review } from '@/logic/model/review';
import { indexById } from '@/logic/objects';
import { getTeamCollectionPath } from '@/logic/paths';
import { SECOND_MS } from '@/logic/time';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { useActiveTeam } from '../useActiveTeam';

/** Covers the time between a review's upload and the trigger that copies it to the occurrence. */
const RETENTION_MS = 10 * SECOND_MS;

function listPendingReviews(teamId: string): Review[] {
  return applyPendingWrites<Review>(
    [],
    getTeamCollectionPath(teamId, 'reviews'),
    useSyncState.getState().pendingItems,
  );
}

/** The user's reviews that the server may not have applied yet: those in the upload queue and those just uploaded. */
export function useLocalReviews(): readonly Review[] {
  const { teamId } = useActiveTeam();
  const [reviews, setReviews] = useState(() => listPendingReviews(teamId));
  const hasPendingReviews = useSyncState(() => listPendingReviews(teamId).length > 0);

  // A subscription also sees a review that enters and leaves the queue between two renders.
  useEffect(
    () =>
      useSyncState.subscribe(() => {
        const pendingReviews = listPendingReviews(teamId);
        setReviews((knownReviews) =>
          pendingReviews.every((review) => knownReviews.includes(review))
            ? knownReviews
            : [...indexById([...knownReviews, ...pendingReviews]).values()],
        );
      }),
    [teamId],
  );

  useEffect(() => {
    if (hasPendingReviews || reviews.length === 0) return;
    const timer = setTimeout(() => setReviews([]), RETENTION_MS);
    return () => clearTimeout(timer);
  }, [hasPendingReviews, reviews]);

  return reviews;
}
