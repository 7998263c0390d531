import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { type Group, isStaffRole, type Membership } from '@/logic/model/team';
import { canRemoveMember } from '@/logic/teams/permissions';
import type { LocalDate } from '@/logic/time';
import { SPACING } from '@/theme';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface MemberRowProps {
  member: Membership;
  /** All groups of the team. */
  groups: readonly Group[];
  absentUntil: LocalDate | undefined;
  onOpenMenu(): void;
}

export function MemberRow({
  member: { userId, displayName, role },
  groups,
  absentUntil,
  onOpenMenu,
}: MemberRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const viewer = useActiveTeam();
  const groupNames = groups.filter(({ playerIds }) => playerIds.includes(userId)).map(({ name }) => name);

  return (
    <ListRow
      title={userId === viewer.userId ? t('teams.roster.ownName', { name: displayName }) : displayName}
      leading={<Avatar name={displayName} color={isStaffRole(role) ? 'accent' : 'textSecondary'} />}
      subtitle={
        <>
          <AppText variant="caption" color={isStaffRole(role) ? 'accent' : 'textSecondary'} numberOfLines={2}>
            {[t(`common.roles.${role}`), ...groupNames].join(' · ')}
          </AppText>
          {absentUntil !== undefined && role === 'player' && (
            <Row style={styles.absence}>
              <Pill
                color="excused"
                icon={CalendarOff}
                label={t('teams.roster.absentUntil', { date: formatter.formatDate(absentUntil, 'dayMonth') })}
              />
            </Row>
          )}
        </>
      }
      onPress={viewer.isStaff && role === 'player' ? () => router.navigate(`/players/${userId}`) : undefined}
      action={
        canRemoveMember(viewer.role, role) && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActionsFor', { name: displayName })}
            onPress={onOpenMenu}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ absence: { marginTop: SPACING.xs } });
