import { useCallback, useMemo, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import type { Review } from '@/logic/model/review';

import { selectPlayerColumns } from './playerColumns';
import { PlayerRow } from './PlayerRow';
import { PlayersFooter } from './PlayersFooter';
import { PlayersHeader } from './PlayersHeader';
import { type ReplyTarget, ReplySheet } from './ReplySheet';
import { ResultDetails } from './ResultDetails';
import { DeferredContent } from '../../ui/DeferredContent';
import { TableHead, type TableProps, TableRow, type TableView } from '../tableView';

export function usePlayersTable(tableProps: TableProps, localReviews: readonly Review[]): TableView {
  const { t } = useTranslation();
  const { summary, rows, sortOrder, tableWidth } = tableProps;
  const { expandedPlayerId, updateState } = tableProps.viewState;
  // Held outside the rows, which a live update can recycle while the reply is being typed.
  const [replyTarget, setReplyTarget] = useState<ReplyTarget | null>(null);
  const columns = useMemo(
    () => selectPlayerColumns(summary, sortOrder.columnId, tableWidth),
    [summary, sortOrder.columnId, tableWidth],
  );
  const expandRow = useCallback(
    (playerId: string | null) => updateState({ expandedPlayerId: playerId }),
    [updateState],
  );

  return {
    playerIds: useMemo(() => rows.map(({ playerId }) => playerId), [rows]),
    header: (
      <TableHead emptyMessage={rows.length === 0 && t('results.noMatches')}>
        <PlayersHeader
          columns={columns}
          summary={summary}
          sortOrder={sortOrder}
          onSort={(nextOrder) => updateState({ sortOrder: nextOrder })}
        />
        {replyTarget && <ReplySheet {...replyTarget} onClose={() => setReplyTarget(null)} />}
      </TableHead>
    ),
    renderRow(index) {
      const row = rows[index];
      if (!row) return null;
      const isExpanded = row.playerId === expandedPlayerId;
      return (
        <TableRow name={row.name} isLast={index === rows.length - 1}>
          <PlayerRow row={row} columns={columns} isExpanded={isExpanded} onExpand={expandRow} />
          {isExpanded && (
            <ResultDetails
              key={row.result.assignmentId}
              row={row}
              metrics={summary.metrics}
              localReview={localReviews.find(({ assignmentId }) => assignmentId === row.result.assignmentId)}
              onReply={(sentText) => setReplyTarget({ row, sentText })}
            />
          )}
        </TableRow>
      );
    },
    footer: (
      <DeferredContent>
        <PlayersFooter {...tableProps} />
      </DeferredContent>
    ),
  };
}
