import Sparkles from 'lucide-react-native/icons/sparkles';
import { useController } from 'react-hook-form';

import { suggestTitle } from '@/hooks/editor/suggestTitle';
import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';

import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';

/** Shows a title that follows the content until the user types their own. */
export function TitleField() {
  const { t } = useTranslation();
  const { control, setValue } = useTaskForm();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'taskContent.title' });
  const suggestedTitle = suggestTitle(useTaskFormValue('taskContent'));
  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        label={t('editor.fields.title')}
        value={value ?? suggestedTitle}
        onChangeText={onChange}
        onBlur={onBlur}
        selectTextOnFocus={value === null}
        error={error?.message}
      />
      {value?.trim() === '' && (
        <Row>
          <Chip
            role="button"
            icon={Sparkles}
            label={t('editor.useSuggestedTitle', { title: suggestedTitle })}
            onPress={() => setValue('taskContent.title', null)}
          />
        </Row>
      )}
    </Column>
  );
}
