import { useLocalSearchParams } from 'expo-router';

import { NewTaskScreen } from '@/components/editor/NewTaskScreen';
import { localDateSchema } from '@/logic/model/common';

export default function NewTaskRoute() {
  const { date, duplicateOccurrenceId, showTemplates } = useLocalSearchParams<{
    date?: string;
    duplicateOccurrenceId?: string;
    showTemplates?: string;
  }>();
  return (
    <NewTaskScreen
      requestedDate={localDateSchema.safeParse(date).data}
      duplicateOccurrenceId={duplicateOccurrenceId}
      showsTemplatesInitially={showTemplates === '1'}
    />
  );
}
