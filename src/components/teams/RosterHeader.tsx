import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useTeamActions } from '@/hooks/teams/useTeamActions';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSport } from '@/i18n/describeSport';

import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { MenuButton } from '../ui/MenuSheet';

/** `memberCount` is undefined while the roster loads. */
export function RosterHeader({ memberCount }: { memberCount: number | undefined }) {
  const { t } = useTranslation();
  const { team, isStaff, isOwner } = useActiveTeam();
  const { leaveTeam } = useTeamActions();
  const sport = describeSport(team.sport, t);
  return (
    <Row>
      <Column fill gap="none">
        <AppText role="heading" variant="title">
          {t('teams.roster.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {memberCount === undefined ? sport : t('teams.summary', { sport, count: memberCount })}
        </AppText>
      </Column>
      {isStaff && (
        <Button
          isCompact
          icon={UserPlus}
          label={t('teams.roster.invite')}
          onPress={() => router.navigate('/roster/invite')}
        />
      )}
      {isOwner ? (
        <IconButton
          isOutlined
          icon={Pencil}
          label={t('teams.form.editTitle')}
          onPress={() => router.navigate('/roster/edit')}
        />
      ) : (
        <MenuButton
          isOutlined
          title={team.name}
          items={[
            { label: t('teams.actions.leave.label'), icon: LogOut, isDestructive: true, onPress: leaveTeam },
          ]}
        />
      )}
    </Row>
  );
}
