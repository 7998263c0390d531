import { router, useFocusEffect } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useCallback, useEffect } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { selectTeamWhenLoaded } from '@/hooks/teams/teamSelection';
import { useInvitePreview } from '@/hooks/teams/useInvites';
import { useUserResult } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { getErrorReason } from '@/logic/errors';
import { inviteCodeSchema } from '@/logic/teams/invite';
import { showError, showToast } from '@/store/overlays';
import { updatePreferences } from '@/store/preferences';
import { useSessionState } from '@/store/session';

import { InvitePreviewCard } from './InvitePreviewCard';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Skeleton } from '../ui/Skeleton';

function navigateHome(): void {
  router.dismissTo('/');
}

function InvalidInviteState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Link2Off} title={t('errors.inviteInvalid')} message={t('teams.join.invalidMessage')}>
      <Button label={t('teams.join.enterCode')} onPress={() => router.dismissTo('/join')} />
    </EmptyState>
  );
}

/** Sign-in returns to the link through `pendingInviteCode`. */
function SignInRedirect({ code }: { code: string }) {
  useFocusEffect(
    useCallback(() => {
      updatePreferences({ pendingInviteCode: code });
      router.dismissTo('/sign-in');
    }, [code]),
  );
  return null;
}

function InviteOffer({ code }: { code: string }) {
  const { t } = useTranslation();
  const result = useInvitePreview(code);
  const joinedTeamId = result.data?.isMember ? result.data.teamId : null;

  useEffect(() => updatePreferences({ pendingInviteCode: null }), []);
  useEffect(() => {
    if (joinedTeamId) void selectTeamWhenLoaded(joinedTeamId).catch(showError).then(navigateHome);
  }, [joinedTeamId]);

  async function joinTeam(teamName: string): Promise<void> {
    try {
      const { teamId } = await callFunction('joinTeam', { code });
      await selectTeamWhenLoaded(teamId);
    } catch (error) {
      if (getErrorReason(error) === 'inviteInvalid') return result.retryQuery();
      throw error;
    }
    navigateHome();
    showToast({ message: t('teams.join.welcome', { teamName }) });
  }

  if (result.error?.reason === 'inviteInvalid') return <InvalidInviteState />;
  if (joinedTeamId) return <Skeleton />;
  return (
    <QueryBoundary result={result}>
      {(preview) => (
        <InvitePreviewCard
          code={code}
          preview={preview}
          onJoin={() => joinTeam(preview.teamName)}
          onDecline={navigateHome}
        />
      )}
    </QueryBoundary>
  );
}

export function JoinTeamScreen({ codeText }: { codeText: string }) {
  const { t } = useTranslation();
  const isSignedIn = useSessionState((state) => Boolean(state.session));
  const userResult = useUserResult();
  const code = inviteCodeSchema.safeParse(codeText).data;

  function renderContent() {
    if (!code) return <InvalidInviteState />;
    if (!isSignedIn || userResult.data === null) return <SignInRedirect code={code} />;
    return <QueryBoundary result={userResult}>{() => <InviteOffer code={code} />}</QueryBoundary>;
  }

  return (
    <Screen title={t('teams.join.title')} isCentered>
      {renderContent()}
    </Screen>
  );
}
