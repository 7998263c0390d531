import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { restoreDate } from '@/hooks/planner/taskCommands';
import { useOccurrence } from '@/hooks/results/useOccurrence';
import { useResultsViewState } from '@/hooks/results/useResultsViewState';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';
import { canRestoreDate } from '@/logic/planner/taskActions';

import { OccurrenceResults } from './OccurrenceResults';
import { DateStepper } from './overview/DateStepper';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryBoundary';

function CancelledDate({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const isRestorable = canRestoreDate(occurrence, useCurrentTime());
  return (
    <Screen title={occurrence.taskContent.title} isFullWidth>
      <DateStepper occurrence={occurrence} />
      <EmptyState
        icon={CalendarOff}
        title={t('results.cancelledTitle')}
        message={t('results.cancelledMessage')}
      >
        {isRestorable ? (
          <Button label={t('planner.actions.restoreDate')} onPress={() => restoreDate(occurrence)} />
        ) : (
          <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
        )}
      </EmptyState>
    </Screen>
  );
}

interface TaskResultsScreenProps {
  occurrenceId: string;
  /** The player whose row starts open. */
  initialPlayerId?: string;
}

export function TaskResultsScreen({ occurrenceId, initialPlayerId }: TaskResultsScreenProps) {
  const { t } = useTranslation();
  const viewState = useResultsViewState(occurrenceId, initialPlayerId);
  const occurrenceResult = useOccurrence(occurrenceId);
  const occurrence = occurrenceResult.data;

  if (!occurrence || occurrenceResult.error) {
    return (
      <Screen title={t('results.title')} isFullWidth>
        <QueryFallback result={occurrenceResult} />
      </Screen>
    );
  }
  if (occurrence.cancelledAt !== null) return <CancelledDate occurrence={occurrence} />;
  return <OccurrenceResults occurrence={occurrence} viewState={viewState} />;
}
