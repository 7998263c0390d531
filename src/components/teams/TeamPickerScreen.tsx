import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Link from 'lucide-react-native/icons/link';
import Settings from 'lucide-react-native/icons/settings';
import { useContext } from 'react';

import { useRunHistory } from '@/hooks/progress/useRunHistory';
import { ActiveTeamContext, selectTeam, useOwnMemberships, useTeam } from '@/hooks/useActiveTeam';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSport } from '@/i18n/describeSport';
import type { Membership } from '@/logic/model/team';
import { sortByValue } from '@/logic/sorting';
import { getFirstName } from '@/logic/text';
import { usePreferences } from '@/store/preferences';

import { RunHistorySection } from '../progress/RunHistorySection';
import { Screen } from '../shell/Screen';
import { useHasSidebar } from '../shell/SidebarLayout';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button, IconButton } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { QueryBoundary, QueryFallback } from '../ui/QueryBoundary';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';

const TEAM_OPTIONS = [
  { name: 'create', href: '/teams/new', icon: ClipboardList, variant: 'primary' },
  { name: 'join', href: '/join', icon: Link, variant: 'secondary' },
] as const;

function TeamCard({ membership: { teamId, role } }: { membership: Membership }) {
  const { t } = useTranslation();
  const isActive = useContext(ActiveTeamContext)?.teamId === teamId;
  const { data: team, error, retryQuery } = useTeam(teamId);

  function openTeam(): void {
    selectTeam(teamId);
    router.dismissTo('/');
  }

  if (error) {
    const action = { label: t('common.retry'), onPress: retryQuery };
    return <Notice severity="error" message={t('teams.picker.loadFailed')} action={action} />;
  }
  if (!team) return <Skeleton cardCount={1} />;
  return (
    <Card isPadded={false} isHighlighted={isActive}>
      <ListRow
        title={team.name}
        subtitle={`${describeSport(team.sport, t)} · ${t(`common.roles.${role}`)}`}
        leading={<Avatar name={team.name} size={52} />}
        {...(isActive && { trailing: <Pill label={t('teams.picker.current')} /> })}
        onPress={openTeam}
      />
    </Card>
  );
}

function TeamList({ memberships }: { memberships: Membership[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="sm">
        {sortByValue(memberships, ({ joinedAt }) => joinedAt).map((membership) => (
          <TeamCard key={membership.teamId} membership={membership} />
        ))}
      </Column>
      <Section title={t('teams.picker.anotherTeam')}>
        <ListCard>
          {TEAM_OPTIONS.map(({ name, href, icon }) => (
            <ListRow
              key={name}
              title={t(`teams.picker.${name}.label`)}
              leading={<IconTile icon={icon} />}
              onPress={() => router.navigate(href)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function NoTeamState() {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="titleSmall" color="accent">
          {t('teams.picker.welcome', { name: getFirstName(displayName) })}
        </AppText>
        <AppText color="textSecondary">{t('teams.picker.noTeams')}</AppText>
      </Column>
      {TEAM_OPTIONS.map(({ name, href, icon, variant }) => (
        <Card key={name}>
          <Column>
            <Row gap="md">
              <IconTile icon={icon} />
              <AppText variant="heading" fill>
                {t(`teams.picker.${name}.title`)}
              </AppText>
            </Row>
            <AppText color="textSecondary">{t(`teams.picker.${name}.message`)}</AppText>
            <Button
              variant={variant}
              label={t(`teams.picker.${name}.label`)}
              onPress={() => router.navigate(href)}
            />
          </Column>
        </Card>
      ))}
    </>
  );
}

/** For a user who plays in no team, and so has no My Progress. It renders nothing without runs. */
function OwnRunsSection() {
  const { t } = useTranslation();
  const history = useRunHistory({ userId: useCurrentUser().id, teamId: null });
  if (history.result.error) return <QueryFallback result={history.result} />;
  if (!history.result.data?.length) return null;
  return <RunHistorySection history={history} title={t('teams.picker.ownRuns')} />;
}

export function TeamPickerScreen() {
  const { t } = useTranslation();
  const hasSidebar = useHasSidebar();
  const hasActiveTeam = useContext(ActiveTeamContext) !== null;
  const selectedTeamId = usePreferences((state) => state.activeTeamId);
  const result = useOwnMemberships();
  const hasLostTeam =
    selectedTeamId !== null && result.isLive && !result.data?.some(({ teamId }) => teamId === selectedTeamId);

  return (
    <Screen
      title={t('teams.picker.title')}
      onBack={hasActiveTeam ? undefined : null}
      headerActions={
        !hasSidebar && (
          <IconButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => router.navigate('/settings')}
          />
        )
      }
    >
      {hasLostTeam && <Notice message={t('teams.picker.lostTeam')} onDismiss={() => selectTeam(null)} />}
      <QueryBoundary result={result}>
        {(memberships) => (memberships.length > 0 ? <TeamList memberships={memberships} /> : <NoTeamState />)}
      </QueryBoundary>
      {result.data?.every(({ role }) => role !== 'player') && <OwnRunsSection />}
    </Screen>
  );
}
