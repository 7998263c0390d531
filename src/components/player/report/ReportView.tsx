import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useReportForm } from '@/hooks/player/useReportForm';
import type { Assignment } from '@/logic/model/assignment';
import { hasRunResult } from '@/logic/player/reportValues';
import { SECOND_MS } from '@/logic/time';
import { LAYOUT } from '@/theme';

import { countVisibleExercises } from './ExerciseCard';
import { ExerciseList } from './ExerciseList';
import { FeedbackFields } from './FeedbackFields';
import { RestTimer } from './RestTimer';
import { RunFields } from './RunFields';
import { Screen } from '../../shell/Screen';
import { DeferredContent } from '../../ui/DeferredContent';
import { Column, Row } from '../../ui/Flex';
import { TaskOverview } from '../TaskOverview';

interface ReportViewProps {
  assignment: Assignment;
  /** The footer's buttons, rendered inside the form's context. */
  children: ReactNode;
}

/** Task Detail as a form, for completing an assignment or correcting its completion. */
export function ReportView({ assignment, children }: ReportViewProps) {
  const form = useReportForm(assignment);
  const [restEndsAt, setRestEndsAt] = useState<number | null>(null);
  const { taskContent } = assignment;
  const visibleCount = countVisibleExercises(
    taskContent,
    useWindowDimensions().height - 2 * LAYOUT.headerHeight,
  );

  function startRest(restSec: number): void {
    if (assignment.completedAt === null) setRestEndsAt(restSec > 0 ? Date.now() + restSec * SECOND_MS : null);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={taskContent.title}
        footer={
          <Column fill gap="sm">
            {restEndsAt !== null && (
              <RestTimer key={restEndsAt} endsAt={restEndsAt} onChange={setRestEndsAt} />
            )}
            <Row>{children}</Row>
          </Column>
        }
      >
        <TaskOverview assignment={assignment} />
        {hasRunResult(taskContent.kind) && <RunFields assignment={assignment} />}
        <ExerciseList assignment={assignment} firstDeferredIndex={visibleCount} onRestStart={startRest} />
        <DeferredContent isDeferred={visibleCount < taskContent.exercises.length}>
          <FeedbackFields taskContent={taskContent} />
        </DeferredContent>
      </Screen>
    </FormProvider>
  );
}
