import { randomUUID } from 'expo-crypto';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { useCopySelection } from '@/hooks/planner/useCopySelection';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeDateRange } from '@/i18n/describeSchedule';
import { MAX_COPIED_WEEKS } from '@/logic/api/tasks';
import type { Occurrence } from '@/logic/model/assignment';
import { DAYS_PER_WEEK } from '@/logic/planner/week';
import { addDays, type LocalDate } from '@/logic/time';
import { showToast } from '@/store/overlays';

import { CopyWeekRow } from './CopyWeekRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';

interface CopyWeekSheetProps {
  weekStart: LocalDate;
  occurrences: readonly Occurrence[];
  onClose(): void;
}

export function CopyWeekSheet({ weekStart, occurrences, onClose }: CopyWeekSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { teamId } = useActiveTeam();
  const { result, taskIds, setTaskSelected } = useCopySelection(occurrences);
  const [requestId] = useState(randomUUID);
  const [weekCount, setWeekCount] = useState(1);
  const targetStart = addDays(weekStart, DAYS_PER_WEEK);
  const targetEnd = addDays(targetStart, weekCount * DAYS_PER_WEEK - 1);

  async function copyWeek(): Promise<void> {
    const { taskCount } = await callFunction('copyWeek', {
      teamId,
      requestId,
      weekStart,
      weekCount,
      taskIds,
    });
    onClose();
    showToast({
      message:
        taskCount > 0 ? t('planner.toasts.copied', { count: taskCount }) : t('planner.toasts.nothingCopied'),
    });
  }

  if (result.data?.length === 0) {
    return (
      <Sheet title={t('planner.copy.title')} onClose={onClose}>
        <EmptyState
          icon={CopyPlus}
          title={t('planner.copy.emptyTitle')}
          message={t('planner.copy.emptyMessage')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('planner.copy.title')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('planner.copy.submit', { count: weekCount })}
          disabled={taskIds.length === 0}
          onPress={copyWeek}
        />
      }
    >
      <Card>
        <Stepper
          label={t('planner.copy.weekCount')}
          value={weekCount}
          minimum={1}
          maximum={MAX_COPIED_WEEKS}
          onChange={setWeekCount}
        />
        <AppText variant="captionBold" color="accent">
          {t('planner.copy.target', { dateRange: describeDateRange(targetStart, targetEnd, formatter) })}
        </AppText>
      </Card>
      <AppText color="textSecondary">{t('planner.copy.message')}</AppText>
      <QueryBoundary result={result}>
        {(copyableOccurrences) => (
          <ListCard>
            {copyableOccurrences.map((occurrence) => (
              <CopyWeekRow
                key={occurrence.id}
                occurrence={occurrence}
                isChecked={taskIds.includes(occurrence.taskId)}
                onChange={(isChecked) => setTaskSelected(occurrence.taskId, isChecked)}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
      <AppText variant="caption" color="textSecondary">
        {t('planner.copy.exceptions')}
      </AppText>
    </Sheet>
  );
}
