import Play from 'lucide-react-native/icons/play';
import { useWindowDimensions } from 'react-native';

import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { Button } from '../../ui/Button';

/** Below this, the icon would take the space of the primary button beside it. */
const MIN_WIDTH_WITH_ICON = 375;

export function SessionButton({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { canResume, openSession } = useSessionDraft(assignment);
  const isIconVisible = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  return (
    <Button
      variant="secondary"
      icon={isIconVisible ? Play : undefined}
      label={t(canResume ? 'player.session.continue' : 'player.session.start')}
      onPress={openSession}
    />
  );
}
