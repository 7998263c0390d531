import { Redirect } from 'expo-router';

import { AppStack } from '@/components/shell/AppStack';
import { Screen } from '@/components/shell/Screen';
import { SignedInShell } from '@/components/shell/SignedInShell';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { ActiveTeamContext, useActiveTeamResult } from '@/hooks/useActiveTeam';
import { CurrentUserContext, useUserResult } from '@/hooks/useCurrentUser';
import { useSessionState } from '@/store/session';

export default function SignedInLayout() {
  const isSignedIn = useSessionState((state) => Boolean(state.session));
  const userResult = useUserResult();
  const { data: activeTeam = null } = useActiveTeamResult();
  const user = userResult.data;

  // Sign-in also asks for the display name of a user who has no document yet.
  if (!isSignedIn || user === null) return <Redirect href="/sign-in" />;
  if (!user) {
    return (
      <Screen isCentered>
        <QueryFallback result={userResult} />
      </Screen>
    );
  }
  return (
    <CurrentUserContext key={user.id} value={user}>
      <ActiveTeamContext value={activeTeam}>
        <SignedInShell>
          <AppStack />
        </SignedInShell>
      </ActiveTeamContext>
    </CurrentUserContext>
  );
}
