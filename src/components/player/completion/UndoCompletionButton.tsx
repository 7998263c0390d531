import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

interface UndoCompletionButtonProps {
  assignment: Assignment;
  onPress(): Promise<void>;
}

/** Offered only where undoing the player's completion reopens the assignment or leaves that of staff. */
export function UndoCompletionButton({ assignment, onPress }: UndoCompletionButtonProps) {
  const { t } = useTranslation();
  if (assignment.completedBy === 'staff') return null;
  if (assignment.staffCompletion)
    return <Button variant="dangerText" label={t('player.undo.removeDetails')} onPress={onPress} />;
  return assignment.cancelReason ? (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('player.undo.unavailable')}
    </AppText>
  ) : (
    <Button variant="dangerText" label={t('player.undo.action')} onPress={onPress} />
  );
}
