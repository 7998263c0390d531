import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { useTeamActions } from '@/hooks/teams/useTeamActions';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import type { Membership } from '@/logic/model/team';

import { MenuSheet } from '../ui/MenuSheet';

interface MemberMenuProps {
  /** A member whom the user may remove. */
  member: Membership;
  onAddAbsence(): void;
  onClose(): void;
}

export function MemberMenu({ member, onAddAbsence, onClose }: MemberMenuProps) {
  const { t } = useTranslation();
  const { isOwner } = useActiveTeam();
  const { changeRole, removeMember } = useTeamActions();
  const isPlayer = member.role === 'player';
  return (
    <MenuSheet
      title={member.displayName}
      onClose={onClose}
      items={[
        isPlayer && { label: t('teams.absences.add'), icon: CalendarOff, onPress: onAddAbsence },
        isOwner && {
          label: t(`teams.actions.${isPlayer ? 'makeAssistant' : 'makePlayer'}.label`),
          icon: isPlayer ? Shield : User,
          onPress: () => changeRole(member, isPlayer ? 'assistant' : 'player'),
        },
        {
          label: t(`teams.actions.${isPlayer ? 'removePlayer' : 'removeAssistant'}.label`),
          icon: UserMinus,
          isDestructive: true,
          onPress: () => removeMember(member),
        },
      ]}
    />
  );
}
