import Play from 'lucide-react-native/icons/play';

import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { Button } from '../../ui/Button';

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
