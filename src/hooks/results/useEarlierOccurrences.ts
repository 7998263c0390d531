import { createPreviousOccurrencesQuery } from '@/firebase/queries/results';
import type { Occurrence } from '@/logic/model/assignment';

import { useLiveQuery } from '../useLiveQuery';
import { useRoster } from '../useRoster';

/** Requested after the roster, because these large documents would delay it and with it the first rows. */
export function useEarlierOccurrences(occurrence: Occurrence | null): Occurrence[] | undefined {
  const { data: roster } = useRoster();
  return useLiveQuery(occurrence && roster ? createPreviousOccurrencesQuery(occurrence) : null).data;
}
