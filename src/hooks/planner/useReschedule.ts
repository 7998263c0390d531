import { createOccurrenceQuery } from '@/firebase/queries/core';
import { describeTeamTime } from '@/i18n/describeSchedule';
import type { Occurrence } from '@/logic/model/assignment';
import { isActiveCopy } from '@/logic/planning/reschedule';

import { useActiveTeam } from '../useActiveTeam';
import { useFormatter } from '../useFormatter';
import { useLiveQuery } from '../useLiveQuery';
import { useTranslation } from '../useTranslation';

interface Reschedule {
  copy: Occurrence;
  /** "Rescheduled to Sat, 16 Jan, 18:00". */
  label: string;
}

/** The latest reschedule of `occurrence`, if it has one. The copy is read live, because staff can move or archive it. */
export function useReschedule({ teamId, rescheduledToId }: Occurrence): Reschedule | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const { data: copy } = useLiveQuery(
    rescheduledToId ? createOccurrenceQuery(teamId, rescheduledToId) : null,
  );
  if (!isActiveCopy(copy)) return undefined;
  const dueTime = describeTeamTime(copy.dueAt, timeZone, formatter);
  return { copy, label: t('planner.reschedule.target', { dueTime }) };
}
