import { useReportDraft } from '@/hooks/player/useReportDraft';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { Notice } from '../../ui/Notice';

/** Says where the player's entries are after staff completed the assignment for them. */
export function UnsentReportNotice({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { readDraft } = useReportDraft(assignment);
  if (assignment.completedBy !== 'staff' || !readDraft()) return null;
  return <Notice title={t('player.correction.unsentTitle')} message={t('player.correction.unsentMessage')} />;
}
