import { useLocalSearchParams } from 'expo-router';

import { NewTaskScreen } from '@/components/editor/NewTaskScreen';
import { documentIdSchema, localDateSchema } from '@/logic/model/common';

export default function NewTaskRoute() {
  const { date, playerId, duplicateOccurrenceId, showTemplates } = useLocalSearchParams<{
    date?: string;
    playerId?: string;
    duplicateOccurrenceId?: string;
    showTemplates?: string;
  }>();
  return (
    <NewTaskScreen
      requestedDate={localDateSchema.safeParse(date).data}
      requestedPlayerId={documentIdSchema.safeParse(playerId).data}
      duplicateOccurrenceId={duplicateOccurrenceId}
      showsTemplatesInitially={showTemplates === '1'}
    />
  );
}
