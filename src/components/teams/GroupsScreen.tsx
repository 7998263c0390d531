import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useGroups, useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { Group, Membership } from '@/logic/model/team';
import { getFirstName } from '@/logic/text';
import { requestConfirmation, showToast } from '@/store/overlays';

import { GroupSheet } from './GroupSheet';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';

function GroupRow({ group, players, onEdit }: { group: Group; players: Membership[]; onEdit(): void }) {
  const { t } = useTranslation();
  const { name } = group;
  const firstNames = players
    .filter(({ userId }) => group.playerIds.includes(userId))
    .map(({ displayName }) => getFirstName(displayName));

  async function deleteGroup(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('teams.groups.deleteTitle', { name }),
      message: t('teams.groups.deleteMessage'),
      confirmLabel: t('teams.groups.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction('deleteGroup', { teamId: group.teamId, groupId: group.id });
    showToast({ message: t('teams.groups.deleted') });
  }

  return (
    <ListRow
      title={name}
      subtitle={
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {[t('common.playerCount', { count: firstNames.length }), firstNames.join(', ')]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      }
      leading={<IconTile icon={Layers} />}
      onPress={onEdit}
      action={
        <IconButton icon={Trash} label={t('teams.groups.deleteNamed', { name })} onPress={deleteGroup} />
      }
    />
  );
}

export function GroupsScreen() {
  const { t } = useTranslation();
  const result = combineQueryResults({ groups: useGroups(), roster: useRoster() });
  const [sheet, setSheet] = useState<{ group?: Group } | null>(null);

  return (
    <Screen
      title={t('teams.groups.title')}
      onBack={() => navigateBack('/team')}
      footer={<Button fill icon={Plus} label={t('teams.groups.create')} onPress={() => setSheet({})} />}
    >
      <QueryBoundary result={result}>
        {({ groups, roster }) =>
          groups.length === 0 ? (
            <EmptyState
              icon={Layers}
              title={t('teams.groups.emptyTitle')}
              message={t('teams.groups.emptyMessage')}
            />
          ) : (
            <>
              <AppText color="textSecondary">{t('teams.groups.hint')}</AppText>
              <ListCard>
                {groups.map((group) => (
                  <GroupRow
                    key={group.id}
                    group={group}
                    players={roster.players}
                    onEdit={() => setSheet({ group })}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryBoundary>
      {sheet && <GroupSheet group={sheet.group} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
