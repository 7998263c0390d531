import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { useOccurrence } from '@/hooks/results/useOccurrence';
import { useResultsViewState } from '@/hooks/results/useResultsViewState';
import { useTranslation } from '@/hooks/useTranslation';

import { OccurrenceResults } from './OccurrenceResults';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryBoundary';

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
  if (occurrence.cancelledAt !== null) {
    return (
      <Screen title={occurrence.taskContent.title} isFullWidth isCentered>
        <EmptyState
          icon={CalendarOff}
          title={t('results.cancelledTitle')}
          message={t('results.cancelledMessage')}
        >
          <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }
  return <OccurrenceResults occurrence={occurrence} viewState={viewState} />;
}
