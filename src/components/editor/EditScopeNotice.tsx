import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { EditTarget } from '@/logic/editor/editTarget';

import { Notice } from '../ui/Notice';

/** Says which dates of a repeat an edit changes. */
export function EditScopeNotice({ editTarget }: { editTarget: EditTarget }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { localDate, savedDefinition, overriddenDates } = editTarget;
  if (localDate) return <Notice message={t('editor.scope.oneDate')} />;
  if (!savedDefinition.schedule.repeatDays) return null;
  if (overriddenDates.length === 0) return <Notice message={t('editor.scope.allUpcoming')} />;
  const dates = formatter.formatList(overriddenDates.map((date) => formatter.formatDate(date, 'dayMonth')));
  return <Notice severity="warning" message={t('editor.scope.overriddenDates', { dates })} />;
}
