import type { Href } from 'expo-router';

import type { LiveRun } from '@/recorder/runJournal';

export const RECORDER_PATH = '/runs/record';

/** The recorder while the run is active, then its summary. */
export function getLiveRunHref({ session, state }: LiveRun): Href {
  return state.status === 'finished' ? `/runs/${session.runId}` : RECORDER_PATH;
}
