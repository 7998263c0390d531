import { useState } from 'react';

import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearchText } from '@/logic/text';

import { SheetList } from './SheetList';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { CheckboxRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryBoundary';
import { SearchField } from '../ui/SearchField';

interface PlayerSelectorProps {
  selectedIds: readonly string[];
  /** Receives the ids of active players only, in roster order. */
  onChange(playerIds: string[]): void;
  getSubtitle?(playerId: string): string | undefined;
}

/** Selects any of the team's active players, with search. It fills a `Sheet` that has `hasOwnScrolling`. */
export function PlayerSelector({ selectedIds, onChange, getSubtitle }: PlayerSelectorProps) {
  const { t } = useTranslation();
  const rosterResult = useRoster();
  const [searchText, setSearchText] = useState('');
  if (!rosterResult.data) return <QueryFallback result={rosterResult} />;

  const { players } = rosterResult.data;
  const playerIds = players.map((player) => player.userId);
  const selectedIdSet = new Set(selectedIds);
  const matches = players.filter((player) => matchesSearchText(player.displayName, searchText));
  const matchIds = matches.map((player) => player.userId);
  const areAllSelected = matchIds.every((playerId) => selectedIdSet.has(playerId));

  function setSelected(changedIds: string[], isSelected: boolean): void {
    onChange(
      playerIds.filter((playerId) =>
        changedIds.includes(playerId) ? isSelected : selectedIdSet.has(playerId),
      ),
    );
  }

  return (
    <Column fill gap="xs">
      <SearchField label={t('editor.players.search')} onSearch={setSearchText} />
      {matches.length > 0 && (
        <Row>
          <AppText aria-live="polite" color="textSecondary" fill>
            {t('editor.players.selectedCount', {
              selectedCount: playerIds.filter((playerId) => selectedIdSet.has(playerId)).length,
              totalCount: players.length,
            })}
          </AppText>
          <Button
            variant="text"
            label={t(areAllSelected ? 'editor.players.selectNone' : 'editor.players.selectAll')}
            onPress={() => setSelected(matchIds, !areAllSelected)}
          />
        </Row>
      )}
      <SheetList
        sections={[{ items: matches }]}
        getItemKey={(player) => player.userId}
        emptyText={t(players.length === 0 ? 'editor.players.none' : 'editor.players.noMatches')}
        renderItem={({ userId, displayName }) => (
          <CheckboxRow
            title={displayName}
            subtitle={getSubtitle?.(userId)}
            leading={<Avatar name={displayName} />}
            isChecked={selectedIdSet.has(userId)}
            onChange={(isChecked) => setSelected([userId], isChecked)}
          />
        )}
      />
    </Column>
  );
}
