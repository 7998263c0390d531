import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import type { RowFilter } from '@/logic/results/resultRows';
import type { SortOrder } from '@/logic/results/sortOrder';

export type ResultsView = 'players' | 'intervals' | 'series';

interface ViewState {
  view: ResultsView;
  filter: RowFilter;
  searchText: string;
  /** null until the user sorts. */
  sortOrder: SortOrder | null;
  expandedPlayerId: string | null;
  /** The row to scroll to as soon as it is listed. */
  scrollTarget: { occurrenceId: string; playerId: string } | null;
}

export type ResultsViewState = ReturnType<typeof useResultsViewState>;

/** What the user has chosen on Task Results. It stays while they step through the dates of a repeat. */
export function useResultsViewState(initialOccurrenceId: string, initialPlayerId: string | undefined) {
  const [state, setState] = useState<ViewState>({
    view: 'players',
    filter: null,
    searchText: '',
    sortOrder: null,
    expandedPlayerId: initialPlayerId ?? null,
    scrollTarget: initialPlayerId ? { occurrenceId: initialOccurrenceId, playerId: initialPlayerId } : null,
  });

  const updateState = useCallback(
    (changes: Partial<ViewState>) => setState((currentState) => ({ ...currentState, ...changes })),
    [],
  );

  const openResult = useCallback(
    (occurrenceId: string, playerId: string) => {
      router.setParams({ occurrenceId, playerId });
      updateState({
        view: 'players',
        filter: null,
        expandedPlayerId: playerId,
        scrollTarget: { occurrenceId, playerId },
      });
    },
    [updateState],
  );

  return { ...state, updateState, openResult };
}
