import { i18n } from '@/i18n';
import { getErrorReason } from '@/logic/errors';
import type { Occurrence } from '@/logic/model/assignment';
import { showToast } from '@/store/overlays';

import { callFunction } from '../callFunction';

/** Reminds those who have not completed the occurrence, and says how many it reached. */
export async function remindPlayers({ teamId, id }: Occurrence): Promise<void> {
  try {
    const { playerCount, reachedCount } = await callFunction('remindPlayers', { teamId, occurrenceId: id });
    const outcome = reachedCount === playerCount ? 'all' : reachedCount > 0 ? 'some' : 'none';
    showToast({
      message: i18n.t(`settings.remind.${outcome}Reached`, { count: playerCount, reachedCount }),
      isError: outcome === 'none',
    });
  } catch (error) {
    if (getErrorReason(error) !== 'rateLimited') throw error;
    showToast({ message: i18n.t('settings.remind.rateLimited'), isError: true });
  }
}
