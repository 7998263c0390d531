import { Redirect } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { createCurrentUser, useUserResult } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { formatInviteCode } from '@/logic/teams/invite';
import { usePreferences } from '@/store/preferences';
import { type Session, useSessionState } from '@/store/session';
import { SPACING } from '@/theme';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { Screen } from '../shell/Screen';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryBoundary';

export function SignInScreen() {
  const { t } = useTranslation();
  const session = useSessionState((state) => state.session);
  const pendingInviteCode = usePreferences((state) => state.pendingInviteCode);
  const userResult = useUserResult();
  const [{ email, isCodeSent }, setCodeRequest] = useState({ email: '', isCodeSent: false });
  // The listener reports the new user document before the server has it, when a reload would still lose it.
  const [savingSession, setSavingSession] = useState<Session | null>();
  const user = session && session === savingSession ? null : userResult.data;

  if (user) return <Redirect href={pendingInviteCode ? `/join/${pendingInviteCode}` : '/'} />;

  async function saveName(displayName: string): Promise<void> {
    setSavingSession(session);
    await createCurrentUser(displayName);
    setSavingSession(null);
  }

  function renderStep() {
    if (session)
      return user === null ? <NameStep onSubmit={saveName} /> : <QueryFallback result={userResult} />;
    if (isCodeSent)
      return <CodeStep email={email} onChangeEmail={() => setCodeRequest({ email, isCodeSent: false })} />;
    return (
      <EmailStep
        initialEmail={email}
        onCodeSent={(recipient) => setCodeRequest({ email: recipient, isCodeSent: true })}
        notice={
          pendingInviteCode !== null && (
            <Notice
              icon={Users}
              title={t('signIn.pendingInviteTitle')}
              message={t('teams.codeWithLabel', { code: formatInviteCode(pendingInviteCode) })}
            />
          )
        }
      />
    );
  }

  return (
    <Screen isCentered>
      <Column style={styles.column}>{renderStep()}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', paddingHorizontal: SPACING.sm },
});
