import { useEffect, useMemo, useState } from 'react';

import type { Review } from '@/logic/model/review';
import { indexById } from '@/logic/objects';
import { getTeamCollectionPath } from '@/logic/paths';
import { SECOND_MS } from '@/logic/time';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { useActiveTeam } from '../useActiveTeam';

/** Covers the time between a review's upload and the trigger that copies it to the occurrence. */
const RETENTION_MS = 10 * SECOND_MS;

/** The user's reviews that the server may not have applied yet: those in the upload queue and those just uploaded. */
export function useLocalReviews(): readonly Review[] {
  const collectionPath = getTeamCollectionPath(useActiveTeam().teamId, 'reviews');
  const pendingItems = useSyncState((state) => state.pendingItems);
  const pendingReviews = useMemo(
    () => applyPendingWrites<Review>([], collectionPath, pendingItems),
    [collectionPath, pendingItems],
  );
  const [reviews, setReviews] = useState(pendingReviews);
  if (pendingReviews.some((review) => !reviews.includes(review)))
    setReviews([...indexById([...reviews, ...pendingReviews]).values()]);

  const areAllUploaded = pendingReviews.length === 0 && reviews.length > 0;
  useEffect(() => {
    if (!areAllUploaded) return;
    const timer = setTimeout(() => setReviews([]), RETENTION_MS);
    return () => clearTimeout(timer);
  }, [areAllUploaded]);

  return reviews;
}
