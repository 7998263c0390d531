import { useCallback } from 'react';

import { isActivePlayer } from '@/logic/model/team';
import type { PlayerLabel } from '@/logic/results/resultRows';

import { type QueryResult, useMappedResult } from '../useLiveQuery';
import { type Roster, useRoster } from '../useRoster';
import { useTranslation } from '../useTranslation';

export type PlayerLabelGetter = (playerId: string) => PlayerLabel;

/** Its data names the owner of a result, who may have left the team or joined its staff since. */
export function usePlayerLabels(): QueryResult<PlayerLabelGetter> {
  const { t } = useTranslation();
  return useMappedResult(
    useRoster(),
    useCallback(
      (roster: Roster) => (playerId: string) => {
        const membership = roster.membershipsByUserId.get(playerId);
        return {
          playerId,
          name: membership?.displayName ?? t('common.formerPlayer'),
          isFormer: !membership || !isActivePlayer(membership),
        };
      },
      [t],
    ),
  );
}
