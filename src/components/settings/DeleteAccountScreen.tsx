import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserX from 'lucide-react-native/icons/user-x';

import { confirmAndDeleteAccount } from '@/hooks/settings/accountActions';
import { selectTeam, useOwnMemberships, useTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';

import { DownloadDataRow } from './DownloadDataRow';
import { IconLine } from './IconLine';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

const DELETED_ITEMS = [
  { name: 'profile', icon: UserX },
  { name: 'results', icon: ListChecks },
  { name: 'runs', icon: Footprints },
  { name: 'messages', icon: MessageSquare },
] as const;

function OwnedTeamRow({ teamId }: { teamId: string }) {
  const { t } = useTranslation();
  const teamName = useTeam(teamId).data?.name;
  return (
    <ListRow
      leading={<Avatar name={teamName ?? ''} />}
      title={teamName ?? t('common.loading')}
      subtitle={t('settings.deletion.resolveTeam')}
      onPress={() => {
        selectTeam(teamId);
        router.push('/roster/edit');
      }}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { data: memberships = [] } = useOwnMemberships();
  const ownedTeamIds = memberships.filter(({ role }) => role === 'coach').map(({ teamId }) => teamId);
  const isOwner = ownedTeamIds.length > 0;
  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={() => navigateBack('/settings')}
      footer={
        <Button
          fill
          variant="danger"
          label={t('settings.deletion.submit')}
          disabled={isOwner}
          onPress={confirmAndDeleteAccount}
        />
      }
    >
      {isOwner && (
        <Section title={t('settings.deletion.ownedTeams')}>
          <Notice
            severity="warning"
            message={t('settings.deletion.ownsTeams', { count: ownedTeamIds.length })}
          />
          <ListCard>
            {ownedTeamIds.map((teamId) => (
              <OwnedTeamRow key={teamId} teamId={teamId} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('settings.deletion.scope')}>
        <Card>
          {DELETED_ITEMS.map(({ name, icon }) => (
            <IconLine key={name} icon={icon} color="danger" text={t(`settings.deletion.items.${name}`)} />
          ))}
        </Card>
        <AppText variant="caption" color="textSecondary">
          {t('settings.deletion.keptTasks')}
        </AppText>
      </Section>
      <Section title={t('settings.deletion.keepCopy')}>
        <ListCard>
          <DownloadDataRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
