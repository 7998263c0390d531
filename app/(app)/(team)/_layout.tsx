import { Redirect } from 'expo-router';
import { useContext } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { Screen } from '@/components/shell/Screen';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { ActiveTeamContext, useActiveTeamResult } from '@/hooks/useActiveTeam';

export default function TeamLayout() {
  const activeTeam = useContext(ActiveTeamContext);
  const activeTeamResult = useActiveTeamResult();
  // The key discards the filters and forms of the previous team.
  if (activeTeam) return <AppStack key={activeTeam.teamId} />;
  if (activeTeamResult.data === null) return <Redirect href="/teams" />;
  return (
    <Screen isCentered>
      <QueryFallback result={activeTeamResult} />
    </Screen>
  );
}
