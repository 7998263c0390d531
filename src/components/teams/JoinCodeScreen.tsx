import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { formatInviteCode, INVITE_CODE_LENGTH, inviteCodeSchema } from '@/logic/teams/invite';

import { Screen } from '../shell/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { codeStyles } from '../ui/codeStyles';
import { Row } from '../ui/Flex';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/Icon';

const formSchema = z.object({ code: inviteCodeSchema });

export function JoinCodeScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema, {
      error: () => t('teams.join.codeInvalid', { length: INVITE_CODE_LENGTH }),
    }),
    defaultValues: { code: '' },
  });
  const { submitForm } = useFormSubmission(form, ({ code }) => router.navigate(`/join/${code}`));

  function replaceLinkWithCode(text: string): void {
    const code = text.includes('/') && inviteCodeSchema.safeParse(text).data;
    if (code) form.setValue('code', formatInviteCode(code));
  }

  return (
    <Screen title={t('teams.join.title')}>
      <Row gap="md">
        <IconTile icon={KeyRound} />
        <AppText color="textSecondary" fill>
          {t('teams.join.codeMessage')}
        </AppText>
      </Row>
      <FormTextField
        control={form.control}
        name="code"
        label={t('teams.join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onChangeText={replaceLinkWithCode}
        onSubmitEditing={submitForm}
        style={codeStyles.input}
      />
      <Button label={t('teams.join.findTeam')} onPress={submitForm} />
    </Screen>
  );
}
