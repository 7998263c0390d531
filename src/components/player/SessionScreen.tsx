import { AssignmentBoundary } from './AssignmentBoundary';
import { GuidedSession } from './session/GuidedSession';
import { TaskDetail } from './TaskDetailScreen';

/** `exerciseIndex` is ignored unless the task has an exercise at it. */
export function SessionScreen({
  assignmentId,
  exerciseIndex,
}: {
  assignmentId: string;
  exerciseIndex: number;
}) {
  return (
    <AssignmentBoundary assignmentId={assignmentId}>
      {(assignment) => {
        const { exercises } = assignment.taskContent;
        const hasSession =
          exercises.length > 0 && assignment.completedAt === null && assignment.cancelledAt === null;
        return hasSession ? (
          <GuidedSession assignment={assignment} exerciseIndex={exercises[exerciseIndex] && exerciseIndex} />
        ) : (
          <TaskDetail assignment={assignment} />
        );
      }}
    </AssignmentBoundary>
  );
}
