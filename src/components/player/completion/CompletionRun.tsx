import { useCompletionActions } from '@/hooks/player/useCompletionActions';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { UnsavedRunNotice } from '../../run/UnsavedRunNotice';
import { Button } from '../../ui/Button';
import { DetachedRunCard } from '../DetachedRunCard';
import { RecordedRunLink } from '../RecordedRunLink';

/** The run of a completed assignment, or one that can still be added to it. */
export function CompletionRun({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { completeWithRun } = useCompletionActions(assignment);
  return (
    <>
      <UnsavedRunNotice assignmentId={assignment.id} />
      <RecordedRunLink assignment={assignment} />
      <DetachedRunCard assignment={assignment}>
        {(run) => (
          <Button
            fill
            variant="secondary"
            label={t('runSummary.attach')}
            onPress={() => completeWithRun(assignment, run)}
          />
        )}
      </DetachedRunCard>
    </>
  );
}
