import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { createContentValues } from '@/hooks/editor/createFormValues';
import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import type { ContentValues } from '@/logic/editor/formValues';
import type { TaskContent } from '@/logic/model/taskContent';
import { showUndoToast } from '@/store/overlays';

import { TemplateSheet } from './TemplateSheet';
import { Button } from '../ui/Button';

/** Opens the templates. Choosing one replaces the task content and keeps the schedule and assignees. */
export function TemplateButton({ isInitiallyOpen }: { isInitiallyOpen: boolean }) {
  const { t } = useTranslation();
  const { getValues, reset } = useTaskForm();
  const kind = useTaskFormValue('taskContent.kind');
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const replaceContent = (taskContent: ContentValues) => reset({ ...getValues(), taskContent });

  function applyTemplate(taskContent: TaskContent): void {
    const previousContent = getValues('taskContent');
    setIsOpen(false);
    replaceContent(createContentValues(taskContent));
    const wasEmpty = isEqual(previousContent, { ...createContentValues(), kind });
    if (!wasEmpty) showUndoToast(t('editor.templates.applied'), () => replaceContent(previousContent));
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={t('editor.templates.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TemplateSheet kind={kind} onSelect={applyTemplate} onClose={() => setIsOpen(false)} />}
    </>
  );
}
