import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { useArchivedTasks } from '@/hooks/planner/useArchivedTasks';
import { useTranslation } from '@/hooks/useTranslation';
import { matchesTaskSearch } from '@/logic/planner/taskFilter';

import { ArchivedTaskCard } from './ArchivedTaskCard';
import { ListScreen } from '../shell/ListScreen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SearchField } from '../ui/SearchField';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { result, hasMore, loadMore } = useArchivedTasks();
  const matchingTasks = (result.data ?? []).filter((task) => matchesTaskSearch(task, searchText));
  return (
    <ListScreen
      title={t('planner.archive.title')}
      items={matchingTasks}
      getItemKey={(task) => task.id}
      renderItem={(task) => <ArchivedTaskCard task={task} />}
      listHeader={
        <QueryBoundary result={result}>
          {(tasks) =>
            tasks.length === 0 && searchText === '' ? (
              <EmptyState
                icon={Archive}
                title={t('planner.archive.emptyTitle')}
                message={t('planner.archive.emptyMessage')}
              />
            ) : (
              <>
                <SearchField label={t('planner.archive.searchLabel')} onSearch={setSearchText} />
                {matchingTasks.length > 0 ? (
                  <AppText variant="caption" color="textSecondary">
                    {t('planner.archive.hint')}
                  </AppText>
                ) : (
                  <EmptyState
                    icon={SearchX}
                    title={t('planner.empty.noMatchesTitle')}
                    message={t('planner.archive.noMatchesMessage')}
                  />
                )}
              </>
            )
          }
        </QueryBoundary>
      }
      listFooter={
        hasMore && <Button variant="secondary" isCompact label={t('common.showMore')} onPress={loadMore} />
      }
    />
  );
}
