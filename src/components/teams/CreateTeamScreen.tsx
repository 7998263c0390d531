import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { selectTeamWhenLoaded } from '@/hooks/teams/teamSelection';
import { useTranslation } from '@/hooks/useTranslation';
import type { TeamDetails } from '@/logic/model/team';
import { isKnownTimeZone } from '@/logic/time';

import { TeamForm } from './TeamForm';
import { navigateBack } from '../shell/ScreenHeader';

function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isKnownTimeZone(timeZone) ? timeZone : 'UTC';
}

export function CreateTeamScreen() {
  const { t } = useTranslation();
  const [teamId] = useState(randomUUID);

  async function createTeam(details: TeamDetails): Promise<void> {
    await callFunction('createTeam', { teamId, ...details });
    await selectTeamWhenLoaded(teamId);
    if (router.canDismiss()) router.dismissAll();
    router.replace('/roster/invite?isNewTeam=1');
  }

  return (
    <TeamForm
      title={t('teams.form.createTitle')}
      draftKey="team:new"
      savedDetails={{ name: '', sport: '', timeZone: getDeviceTimeZone() }}
      timeZoneHint={t('teams.form.createTimeZoneHint')}
      submitLabel={t('teams.picker.create.label')}
      onSubmit={createTeam}
      onBack={() => navigateBack('/teams')}
    />
  );
}
