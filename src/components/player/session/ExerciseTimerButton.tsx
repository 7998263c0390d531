import Timer from 'lucide-react-native/icons/timer';

import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { IconButton } from '../../ui/Button';

/** Opens a session for one timed exercise. */
export function ExerciseTimerButton({
  assignment,
  exerciseIndex,
}: {
  assignment: Assignment;
  exerciseIndex: number;
}) {
  const { t } = useTranslation();
  const { openSession } = useSessionDraft(assignment, exerciseIndex);
  const name = assignment.taskContent.exercises[exerciseIndex]?.name;
  return (
    <IconButton
      isOutlined
      icon={Timer}
      color="accent"
      label={t('player.session.startTimer', { name })}
      onPress={openSession}
    />
  );
}
