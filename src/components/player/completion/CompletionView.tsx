import Check from 'lucide-react-native/icons/check';
import Share2 from 'lucide-react-native/icons/share-2';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExerciseResult } from '@/i18n/describeResult';
import { describeExercise } from '@/i18n/describeTask';
import { getPlannedExercises } from '@/logic/exercises';
import { createTaskSubject } from '@/logic/feed/postSubjects';
import { countDoneSets } from '@/logic/metrics';
import type { Assignment } from '@/logic/model/assignment';
import type { ExerciseResult } from '@/logic/model/completion';
import { getPainLimit } from '@/logic/results/resultMetrics';

import { CompletionCard } from './CompletionCard';
import { CompletionRun } from './CompletionRun';
import { UndoCompletionButton } from './UndoCompletionButton';
import { UnsentReportNotice } from './UnsentReportNotice';
import { ShareSubjectButton } from '../../feed/ShareSubjectButton';
import { Screen } from '../../shell/Screen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { TaskOverview } from '../TaskOverview';

function ExerciseResultRow({ result }: { result: ExerciseResult }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const doneCount = countDoneSets(result);
  return (
    <ListRow
      title={result.planned.name}
      subtitle={describeExerciseResult(result, t, formatter)}
      trailing={
        doneCount === result.sets.length ? (
          <Icon icon={Check} color="done" />
        ) : (
          <AppText variant="figure" color="textSecondary">{`${doneCount}/${result.sets.length}`}</AppText>
        )
      }
    />
  );
}

/** The exercises as reported or, after a plain "Mark done", as planned. */
function ExerciseSummary({ assignment: { exerciseResults, taskContent } }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasResults = exerciseResults.length > 0;
  if (!hasResults && taskContent.exercises.length === 0) return null;
  return (
    <Section title={t(hasResults ? 'player.completion.exercises' : 'player.plan')}>
      <ListCard>
        {hasResults
          ? exerciseResults.map((result, index) => <ExerciseResultRow key={index} result={result} />)
          : getPlannedExercises(taskContent).map((exercise, index) => (
              <ListRow
                key={index}
                title={exercise.name}
                subtitle={describeExercise(exercise, t, formatter)}
              />
            ))}
      </ListCard>
    </Section>
  );
}

interface CompletionViewProps {
  assignment: Assignment;
  onCorrect(): void;
  onUndo(): Promise<void>;
}

/** Task Detail for a completed assignment. */
export function CompletionView({ assignment, onCorrect, onUndo }: CompletionViewProps) {
  const { t } = useTranslation();
  const { taskContent, pain, completedBy } = assignment;
  const postSubject = createTaskSubject(assignment);
  return (
    <Screen
      title={taskContent.title}
      footer={
        <>
          <Button
            variant="secondary"
            fill={!postSubject}
            label={t(completedBy === 'player' ? 'player.correction.start' : 'player.correction.addDetails')}
            onPress={onCorrect}
          />
          {postSubject && (
            <ShareSubjectButton subject={postSubject} reachedAt={assignment.completedAt ?? 0} icon={Share2} />
          )}
        </>
      }
    >
      <TaskOverview assignment={assignment} />
      <UnsentReportNotice assignment={assignment} />
      {pain !== null && pain > getPainLimit(taskContent) && (
        <Notice
          severity="warning"
          title={t('player.pain.reportedTitle')}
          message={t('player.pain.reportedMessage')}
        />
      )}
      <Section title={t('player.completion.title')}>
        <CompletionCard assignment={assignment} />
        <CompletionRun assignment={assignment} />
      </Section>
      <ExerciseSummary assignment={assignment} />
      <UndoCompletionButton assignment={assignment} onPress={onUndo} />
    </Screen>
  );
}
