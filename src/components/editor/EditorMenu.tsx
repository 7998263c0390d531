import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash';

import { contentFormSchema } from '@/hooks/editor/taskFormSchema';
import { useTaskForm } from '@/hooks/editor/useTaskForm';
import { saveTemplate } from '@/hooks/editor/useTemplates';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/store/overlays';

import { MenuButton } from '../ui/MenuSheet';

export function EditorMenu({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const { teamId } = useActiveTeam();
  const { getValues, trigger } = useTaskForm();

  async function saveAsTemplate(): Promise<void> {
    const taskContent = contentFormSchema.safeParse(getValues('taskContent')).data;
    if (taskContent) {
      await saveTemplate(teamId, taskContent);
      showToast({ message: t('editor.templates.saved') });
    } else {
      await trigger();
      showToast({ message: t('editor.templates.invalid'), isError: true });
    }
  }

  return (
    <MenuButton
      isOutlined
      title={t('editor.draft.title')}
      items={[
        {
          label: t('editor.templates.save'),
          description: t('editor.templates.saveHint'),
          icon: BookmarkPlus,
          onPress: saveAsTemplate,
        },
        { label: t('editor.draft.discard'), icon: Trash, isDestructive: true, onPress: onDiscard },
      ]}
    />
  );
}
