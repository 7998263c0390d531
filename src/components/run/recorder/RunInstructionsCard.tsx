import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExercise, describeRunPlan, joinParts } from '@/i18n/describeTask';
import { getPlannedExercises } from '@/logic/exercises';
import type { TaskContent } from '@/logic/model/taskContent';

import { KindLabel } from '../../task/KindLabel';
import { RunPlanBar } from '../../task/RunPlanBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

/** Everything that staff prescribed, since a run can be started without opening Task Detail. */
export function RunInstructionsCard({ taskContent }: { taskContent: TaskContent }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, runPlan, description } = taskContent;
  return (
    <Card stripColor={kind}>
      <KindLabel kind={kind} />
      <AppText variant="heading">
        {runPlan ? describeRunPlan(runPlan, t, formatter) : t('player.run.anyDistance')}
      </AppText>
      {runPlan && <RunPlanBar plan={runPlan} />}
      {description !== '' && <AppText selectable>{description}</AppText>}
      {getPlannedExercises(taskContent).map((exercise, index) => (
        <AppText key={index} color="textSecondary">
          {joinParts([exercise.name, describeExercise(exercise, t, formatter)])}
        </AppText>
      ))}
    </Card>
  );
}
