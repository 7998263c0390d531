import { Fragment, type ReactNode } from 'react';

import { useOwnAssignment } from '@/hooks/useOwnAssignments';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { getPlanKey } from '@/logic/player/exerciseResults';

import { Screen } from '../shell/Screen';
import { QueryFallback } from '../ui/QueryBoundary';

interface AssignmentBoundaryProps {
  assignmentId: string;
  /** Remounted when staff edit the exercises, so that forms and sessions start again from their drafts. */
  children(assignment: Assignment): ReactNode;
}

export function AssignmentBoundary({ assignmentId, children }: AssignmentBoundaryProps) {
  const { t } = useTranslation();
  const result = useOwnAssignment(assignmentId);
  if (result.data)
    return <Fragment key={getPlanKey(result.data.taskContent)}>{children(result.data)}</Fragment>;
  return (
    <Screen title={t('player.task')}>
      <QueryFallback result={result} />
    </Screen>
  );
}
