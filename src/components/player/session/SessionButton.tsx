import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import type { Assignment } from '@/logic/model/assignment';

import { Button, IconButton } from '../../ui/Button';

export function SessionButton({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { canResume, openSession } = useSessionDraft(assignment);
  return (
    <Button
      variant="secondary"
      icon={Play}
      label={t(canResume ? 'player.session.continue' : 'player.session.start')}
      onPress={openSession}
    />
  );
}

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
