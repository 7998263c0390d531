import { useContext } from 'react';

import { createRunSubject, type DatedSubject } from '@/logic/feed/postSubjects';
import type { Run } from '@/logic/model/run';

import { ActiveTeamContext } from '../useActiveTeam';

/** null if `run` cannot be shared. A post goes to the open team, so that must be the run's own. */
export function useRunSubject(run: Run): DatedSubject | null {
  const subject = useContext(ActiveTeamContext)?.teamId === run.teamId ? createRunSubject(run) : null;
  return subject && { subject, reachedAt: run.endedAt };
}
