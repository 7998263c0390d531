import { useWatch } from 'react-hook-form';

import { runTotalsSchema } from '@/hooks/player/reportSchema';
import { useCompletionActions } from '@/hooks/player/useCompletionActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRunPlan, joinParts } from '@/i18n/describeTask';
import { computePace } from '@/logic/metrics';
import type { Assignment } from '@/logic/model/assignment';
import type { ReportValues } from '@/logic/player/reportValues';
import { useUnsavedRunId } from '@/store/liveRun';

import { ReportNumberField } from './ReportNumberField';
import { SubmitReportButton } from './SubmitReportButton';
import { StartRunButton } from '../../run/StartRunButton';
import { UnsavedRunNotice } from '../../run/UnsavedRunNotice';
import { RunPlanBar } from '../../task/RunPlanBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { Section } from '../../ui/Section';
import { DetachedRunCard } from '../DetachedRunCard';
import { RecordedRunLink } from '../RecordedRunLink';

function RunTotalsFields() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totals = runTotalsSchema.safeParse(useWatch<ReportValues>({ name: 'runResult' })).data;
  const paceSecPerKm = totals && computePace([{ sec: totals.movingSec, meters: totals.distanceM }]);
  return (
    <Section title={t('player.run.typedTitle')}>
      <Row align="flex-start">
        <ReportNumberField
          fill
          name="runResult.distanceM"
          format="kilometers"
          label={t('task.metrics.distanceM')}
          suffix={t('player.run.kilometersUnit')}
        />
        <ReportNumberField
          fill
          name="runResult.movingSec"
          format="runMinutes"
          label={t('player.run.time')}
          placeholder={t('player.run.timePlaceholder')}
          suffix={t('player.minutesUnit')}
        />
      </Row>
      <AppText variant="caption" color={paceSecPerKm ? 'accent' : 'textSecondary'}>
        {paceSecPerKm
          ? joinParts([
              t('units.pace', { value: formatter.formatDuration(paceSecPerKm) }),
              t('player.run.selfReported'),
            ])
          : t('player.run.typedHint')}
      </AppText>
    </Section>
  );
}

export function RunFields({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmDueDate, completeWithRun } = useCompletionActions(assignment);
  const hasUnsavedRun = useUnsavedRunId(assignment.id) !== null;
  const { runPlan } = assignment.taskContent;
  return (
    <>
      <Card>
        <Column>
          <AppText variant="heading">
            {runPlan ? describeRunPlan(runPlan, t, formatter) : t('player.run.anyDistance')}
          </AppText>
          {runPlan && <RunPlanBar plan={runPlan} />}
          {assignment.completedAt === null && !hasUnsavedRun && (
            <StartRunButton assignmentId={assignment.id} confirmStart={confirmDueDate} />
          )}
        </Column>
      </Card>
      <UnsavedRunNotice assignmentId={assignment.id} />
      {assignment.completedAt === null && (
        <DetachedRunCard assignment={assignment}>
          {(run) => (
            <SubmitReportButton
              assignment={assignment}
              variant="secondary"
              label={t('runSummary.attach')}
              onSubmit={(report) => completeWithRun(report, run)}
            />
          )}
        </DetachedRunCard>
      )}
      {assignment.runId ? <RecordedRunLink assignment={assignment} /> : <RunTotalsFields />}
    </>
  );
}
