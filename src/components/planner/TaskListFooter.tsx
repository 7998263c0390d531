import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import { type TaskList, useHasPlayers } from '@/hooks/planner/useTaskList';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';

function NoTasksState() {
  const { t } = useTranslation();
  const needsPlayers = useHasPlayers() === false;
  return (
    <EmptyState
      icon={ClipboardList}
      title={t('planner.empty.title')}
      message={t(needsPlayers ? 'planner.empty.messageWithoutPlayers' : 'planner.empty.message')}
    >
      <Column gap="sm">
        {needsPlayers && (
          <Button label={t('planner.empty.invitePlayers')} onPress={() => router.push('/roster/invite')} />
        )}
        <Button
          variant={needsPlayers ? 'secondary' : 'primary'}
          label={t('planner.empty.useTemplate')}
          onPress={() => router.push('/tasks/new?showTemplates=1')}
        />
      </Column>
    </EmptyState>
  );
}

function NoPlayersNotice() {
  const { t } = useTranslation();
  if (useHasPlayers() !== false) return null;
  return (
    <Notice
      icon={Users}
      message={t('editor.summary.noPlayers')}
      action={{ label: t('planner.empty.invitePlayers'), onPress: () => router.push('/roster/invite') }}
    />
  );
}

interface TaskListFooterProps {
  taskList: TaskList;
  onClearFilters(): void;
}

/** What follows the cards: the loading, error and empty states, paging and the link to the archive. */
export function TaskListFooter({ taskList, onClearFilters }: TaskListFooterProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { result, sections, isFiltered, hasMore, loadMore, oldestLoadedDueAt } = taskList;
  const isEmpty = sections.length === 0;
  // A list with any assignment skips the notice, and with it the player query.
  const isUnassigned =
    !isEmpty &&
    sections.every(({ occurrences }) =>
      occurrences.every(({ resultsByPlayerId }) => Object.keys(resultsByPlayerId).length === 0),
    );
  return (
    <QueryBoundary result={result}>
      {() => (
        <>
          {isUnassigned && <NoPlayersNotice />}
          <Column align="center" gap="sm">
            {isEmpty && !isFiltered && <NoTasksState />}
            {isEmpty && isFiltered && (
              <EmptyState
                icon={SearchX}
                title={t('planner.empty.noMatchesTitle')}
                message={t('planner.empty.noMatchesMessage')}
              >
                <Button
                  variant="secondary"
                  label={t('planner.empty.clearFilters')}
                  onPress={onClearFilters}
                />
              </EmptyState>
            )}
            {isFiltered && hasMore && oldestLoadedDueAt !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {t('planner.searchedBackTo', { date: formatter.formatDate(oldestLoadedDueAt, 'withYear') })}
              </AppText>
            )}
            {hasMore && (
              <Button
                variant="secondary"
                isCompact
                label={t(isFiltered ? 'planner.searchEarlier' : 'planner.showEarlier')}
                onPress={loadMore}
              />
            )}
            <Button
              variant="subtleText"
              icon={Archive}
              label={t('planner.archive.open')}
              onPress={() => router.push('/tasks/archive')}
            />
          </Column>
        </>
      )}
    </QueryBoundary>
  );
}
