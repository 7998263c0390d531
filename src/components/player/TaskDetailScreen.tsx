import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createCompletionUpload, useOwnAssignment } from '@/hooks/useOwnAssignments';
import { EMPTY_REPORT } from '@/logic/model/completion';
import { getDisplayStatus } from '@/logic/status';
import { enqueueUpload } from '@/store/session';

import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { EffortFields } from '../task/EffortFields';
import { KindLabel } from '../task/KindLabel';
import { StatusPill } from '../task/StatusPill';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { QueryFallback } from '../ui/QueryBoundary';

export function TaskDetailScreen({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const result = useOwnAssignment(assignmentId);
  const [report, setReport] = useState(EMPTY_REPORT);
  const assignment = result.data;
  if (!assignment)
    return (
      <Screen title={t('player.task')}>
        <QueryFallback result={result} />
      </Screen>
    );
  const saveReport = () =>
    enqueueUpload(createCompletionUpload(assignment, report)).then(() => navigateBack());
  return (
    <Screen
      title={assignment.taskContent.title}
      footer={
        assignment.completedAt === null && <Button fill label={t('player.markDone')} onPress={saveReport} />
      }
    >
      <Row justify="space-between">
        <KindLabel kind={assignment.taskContent.kind} />
        <StatusPill status={getDisplayStatus(assignment)} />
      </Row>
      <AppText>{assignment.taskContent.description}</AppText>
      <EffortFields {...report} onChange={(changes) => setReport({ ...report, ...changes })} />
    </Screen>
  );
}
