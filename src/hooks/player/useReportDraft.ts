import { useMemo } from 'react';

import type { Assignment } from '@/logic/model/assignment';
import type { ReportValues } from '@/logic/player/reportValues';

import { getAssignmentDraftKey } from './draftKeys';
import { useDraftAccess } from '../useDraft';

/**
 * The unsent values of an assignment's form. Staff can complete or reopen the assignment at any time, so
 * until the player has a completion of their own, the draft of the other state is carried over.
 */
export function useReportDraft({ id, completedBy }: Assignment) {
  const draft = useDraftAccess<ReportValues>(
    getAssignmentDraftKey(id, completedBy ? 'correction' : 'report'),
  );
  const otherDraft = useDraftAccess<ReportValues>(
    getAssignmentDraftKey(id, completedBy ? 'report' : 'correction'),
  );
  return useMemo(
    () => ({
      readDraft: () => draft.readDraft() ?? (completedBy === 'player' ? undefined : otherDraft.readDraft()),
      writeDraft(values: ReportValues | undefined): void {
        draft.writeDraft(values);
        if (otherDraft.readDraft()) otherDraft.writeDraft(undefined);
      },
    }),
    [draft, otherDraft, completedBy],
  );
}
