import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { updateCurrentUser, useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftAccess } from '@/hooks/useDraft';
import { useTranslation } from '@/hooks/useTranslation';
import { describeIssue } from '@/i18n/validation';
import { userSchema } from '@/logic/model/user';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const formSchema = userSchema.pick({ displayName: true });

export function DisplayNameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { readDraft, writeDraft } = useDraftAccess<string>('settingsDisplayName');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema, { error: describeIssue }),
    defaultValues: { displayName: readDraft() || displayName },
  });
  const { runAction: saveName, isPending } = useAction(() =>
    handleSubmit(async (values) => {
      await updateCurrentUser(values);
      writeDraft(undefined);
      onClose();
    })(),
  );

  return (
    <Sheet
      title={t('settings.profile.edit')}
      onClose={onClose}
      footer={<Button fill label={t('common.save')} isPending={isPending} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        onChangeText={writeDraft}
        onSubmitEditing={saveName}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </Sheet>
  );
}
