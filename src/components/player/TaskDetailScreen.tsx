import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';

import { useCompletionActions } from '@/hooks/player/useCompletionActions';
import { useUndoneCompletion } from '@/hooks/player/useUndoneCompletion';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { AssignmentBoundary } from './AssignmentBoundary';
import { CompletionView } from './completion/CompletionView';
import { MarkDoneButton } from './report/MarkDoneButton';
import { ReportView } from './report/ReportView';
import { SubmitReportButton } from './report/SubmitReportButton';
import { SessionButton } from './session/SessionButton';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function CancelledTask({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { restoreCompletion } = useUndoneCompletion(assignment);
  return (
    <Screen title={assignment.taskContent.title}>
      <EmptyState icon={CalendarX} title={t('player.cancelledTitle')} message={t('player.cancelledMessage')}>
        <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
        {restoreCompletion && (
          <Button variant="secondary" label={t('player.undo.restore')} onPress={restoreCompletion} />
        )}
      </EmptyState>
    </Screen>
  );
}

function CompletedTask({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { hasCorrectionDraft, correctCompletion, discardCorrection, undoCompletion } =
    useCompletionActions(assignment);
  const [isCorrecting, setIsCorrecting] = useState(hasCorrectionDraft);
  if (!isCorrecting)
    return (
      <CompletionView
        assignment={assignment}
        onCorrect={() => setIsCorrecting(true)}
        onUndo={undoCompletion}
      />
    );
  return (
    <ReportView assignment={assignment}>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={async () => setIsCorrecting(!(await discardCorrection()))}
      />
      <SubmitReportButton
        assignment={assignment}
        label={t('common.save')}
        onSubmit={(report) => correctCompletion(report).then(() => setIsCorrecting(false))}
      />
    </ReportView>
  );
}

export function TaskDetail({ assignment }: { assignment: Assignment }) {
  if (assignment.cancelledAt !== null) return <CancelledTask assignment={assignment} />;
  if (assignment.completedAt !== null) return <CompletedTask assignment={assignment} />;
  return (
    <ReportView assignment={assignment}>
      {assignment.taskContent.exercises.length > 0 && <SessionButton assignment={assignment} />}
      <MarkDoneButton assignment={assignment} />
    </ReportView>
  );
}

export function TaskDetailScreen({ assignmentId }: { assignmentId: string }) {
  return (
    <AssignmentBoundary assignmentId={assignmentId}>
      {(assignment) => <TaskDetail assignment={assignment} />}
    </AssignmentBoundary>
  );
}
