import type { Assignment } from '../model/assignment';
import { sortByValue } from '../sorting';
import type { PersonalBest } from '../statistics/personalBests';
import { findStreakMilestone } from '../statistics/streak';
import { DAY_MS } from '../time';
import { createBestSubject, createStreakSubject, type DatedSubject } from './postSubjects';

const OFFER_DURATION_MS = 7 * DAY_MS;

export interface ShareOffer extends DatedSubject {
  id: string;
}

/** The personal bests and the streak milestone that were reached in the last 7 days, latest first. */
export function listShareOffers(
  assignments: readonly Assignment[],
  bests: readonly PersonalBest[],
  currentTimeMs: number,
): ShareOffer[] {
  const offers: ShareOffer[] = sortByValue(bests, (best) => best.distanceM, 'descending').map((best) => ({
    id: `best:${best.distanceM}:${best.run.id}`,
    subject: createBestSubject(best),
    reachedAt: best.run.endedAt,
  }));
  const milestone = findStreakMilestone(assignments);
  if (milestone) {
    offers.push({
      id: `streak:${milestone.streakLength}:${milestone.startedAt}`,
      subject: createStreakSubject(milestone.streakLength),
      reachedAt: milestone.reachedAt,
    });
  }
  return sortByValue(
    offers.filter(({ reachedAt }) => currentTimeMs - reachedAt < OFFER_DURATION_MS),
    (offer) => offer.reachedAt,
    'descending',
  );
}
