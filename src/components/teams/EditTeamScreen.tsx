import Crown from 'lucide-react-native/icons/crown';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { useTeamActions } from '@/hooks/teams/useTeamActions';
import { useAction } from '@/hooks/useAction';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { TeamDetails } from '@/logic/model/team';
import { showToast } from '@/store/overlays';

import { MemberPickerSheet } from './MemberPickerSheet';
import { TeamForm } from './TeamForm';
import { navigateBack } from '../shell/ScreenHeader';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

function TransferCard() {
  const { t } = useTranslation();
  const { userId } = useActiveTeam();
  const { data: roster } = useRoster();
  const transfer = useAction(useTeamActions().transferOwnership);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!roster) return null;

  const candidates = [...roster.staff, ...roster.players].filter((member) => member.userId !== userId);
  return (
    <Card>
      <AppText color="textSecondary">
        {t(candidates.length > 0 ? 'teams.form.transferHint' : 'teams.form.transferUnavailable')}
      </AppText>
      <Button
        variant="secondary"
        isCompact
        icon={Crown}
        label={t('teams.actions.transfer.label')}
        disabled={candidates.length === 0}
        isPending={transfer.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPickerSheet
          title={t('teams.form.chooseOwner')}
          members={candidates}
          onSelect={transfer.runAction}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

export function EditTeamScreen() {
  const { t } = useTranslation();
  const { teamId, team } = useActiveTeam();
  const { deleteTeam } = useTeamActions();

  async function updateTeam(details: TeamDetails): Promise<void> {
    await callFunction('updateTeam', { teamId, ...details });
    navigateBack('/team');
    showToast({ message: t('teams.form.saved') });
  }

  return (
    <TeamForm
      title={t('teams.form.editTitle')}
      draftKey={`team:${teamId}`}
      savedDetails={{ name: team.name, sport: team.sport, timeZone: team.timeZone }}
      timeZoneHint={t('teams.form.editTimeZoneHint')}
      submitLabel={t('common.save')}
      onSubmit={updateTeam}
      onBack={() => navigateBack('/team')}
    >
      <Section title={t('teams.form.ownership')} color="danger">
        <TransferCard />
        <Card>
          <AppText color="textSecondary">{t('teams.form.deleteHint')}</AppText>
          <Button
            variant="danger"
            isCompact
            icon={Trash}
            label={t('teams.actions.delete.label')}
            onPress={deleteTeam}
          />
        </Card>
      </Section>
    </TeamForm>
  );
}
