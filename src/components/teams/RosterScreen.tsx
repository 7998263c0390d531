import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useRosterDetails } from '@/hooks/teams/useRosterDetails';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { sortByValue } from '@/logic/sorting';
import { matchesSearchText } from '@/logic/text';

import { AbsenceSheet } from './AbsenceSheet';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { RosterHeader } from './RosterHeader';
import { RosterLinks } from './RosterLinks';
import { ListScreen } from '../shell/ListScreen';
import { Button } from '../ui/Button';
import { ListCardSegment } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryBoundary';
import { SearchField } from '../ui/SearchField';

const ROLE_FILTERS = ['all', 'players', 'staff'] as const;

export function RosterScreen() {
  const { t } = useTranslation();
  const { isStaff } = useActiveTeam();
  const rosterResult = useRoster();
  const { groups = [], absentUntilByPlayerId } = useRosterDetails();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<(typeof ROLE_FILTERS)[number]>('all');
  const [menuUserId, setMenuUserId] = useState<string | null>(null);
  const [absencePlayerId, setAbsencePlayerId] = useState<string | null>(null);

  const roster = rosterResult.data;
  const players = roster?.players ?? [];
  const staff = sortByValue(roster?.staff ?? [], ({ role }) => (role === 'coach' ? 0 : 1));
  const membersByFilter = { all: [...staff, ...players], players, staff };
  const members = membersByFilter[roleFilter].filter(({ displayName }) =>
    matchesSearchText(displayName, searchText),
  );
  const menuMember = membersByFilter.all.find(({ userId }) => userId === menuUserId);

  function renderFooter() {
    if (!roster) return <QueryFallback result={rosterResult} />;
    if (players.length === 0 && searchText === '') {
      return (
        <EmptyState
          icon={UserPlus}
          title={t('teams.roster.emptyTitle')}
          message={t('teams.roster.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('teams.roster.showLink')}
            onPress={() => router.navigate('/roster/invite')}
          />
        </EmptyState>
      );
    }
    return (
      members.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('teams.roster.noMatchesTitle')}
          message={t('teams.roster.noMatchesMessage')}
        />
      )
    );
  }

  return (
    <>
      <ListScreen
        isTab
        items={members}
        getItemKey={({ userId }) => userId}
        listHeader={
          <>
            <RosterHeader memberCount={roster && membersByFilter.all.length} />
            {isStaff && players.length > 0 && (
              <RosterLinks
                groupCount={groups.length}
                absentCount={players.filter(({ userId }) => absentUntilByPlayerId?.has(userId)).length}
              />
            )}
            {roster && (
              <>
                <SearchField
                  label={t('teams.searchMembers')}
                  placeholder={t('teams.searchMembers')}
                  onSearch={setSearchText}
                />
                <SegmentedControl
                  label={t('teams.roster.roleFilter')}
                  options={ROLE_FILTERS.map((value) => ({
                    value,
                    label: `${t(`teams.roster.filters.${value}`)} ${membersByFilter[value].length}`,
                  }))}
                  value={roleFilter}
                  onChange={setRoleFilter}
                />
              </>
            )}
          </>
        }
        listFooter={renderFooter()}
        renderItem={(member, index) => (
          <ListCardSegment isFirst={index === 0} isLast={index === members.length - 1}>
            <MemberRow
              member={member}
              groups={groups}
              absentUntil={absentUntilByPlayerId?.get(member.userId)}
              onOpenMenu={() => setMenuUserId(member.userId)}
            />
          </ListCardSegment>
        )}
      />
      {menuMember && (
        <MemberMenu
          member={menuMember}
          onAddAbsence={() => setAbsencePlayerId(menuMember.userId)}
          onClose={() => setMenuUserId(null)}
        />
      )}
      {absencePlayerId !== null && (
        <AbsenceSheet playerId={absencePlayerId} onClose={() => setAbsencePlayerId(null)} />
      )}
    </>
  );
}
