import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTaskList } from '@/hooks/planner/useTaskList';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { EMPTY_TASK_FILTER } from '@/logic/planner/taskFilter';
import { buildListRows } from '@/logic/planner/taskSections';

import { TaskControls, type TaskView } from './TaskControls';
import { TaskListFooter } from './TaskListFooter';
import { TaskListItem, useCardColumnCount } from './TaskListItem';
import { WeekView } from './WeekView';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { AttentionCard } from '../results/AttentionCard';
import { Greeting } from '../shell/Greeting';
import { ListScreen } from '../shell/ListScreen';
import { FloatingButton } from '../ui/Button';

/** On a shorter phone, the greeting and alerts would push the week's first task out of view. */
const MIN_HEIGHT_FOR_WEEK_INTRO = 760;

export function StaffTasksScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<TaskView>('list');
  const [filter, setFilter] = useState(EMPTY_TASK_FILTER);
  const [searchText, setSearchText] = useState('');
  const [resetCount, setResetCount] = useState(0);
  const [isUpcomingExpanded, setIsUpcomingExpanded] = useState(false);
  const columnCount = useCardColumnCount();
  const { height: windowHeight } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const showsIntro = view === 'list' || isWideLayout || windowHeight >= MIN_HEIGHT_FOR_WEEK_INTRO;
  const taskList = useTaskList(filter, searchText);
  const { sections, isFiltered } = taskList;
  const isListVisible = view === 'list' && !taskList.result.error;
  const rows = useMemo(
    () => (isListVisible ? buildListRows(sections, columnCount, isUpcomingExpanded || isFiltered) : []),
    [isListVisible, sections, columnCount, isUpcomingExpanded, isFiltered],
  );

  function clearFilters(): void {
    setFilter(EMPTY_TASK_FILTER);
    setSearchText('');
    // Remounting the controls empties the search field, which holds its own text.
    setResetCount(resetCount + 1);
  }

  return (
    <ListScreen
      isTab
      isFullWidth
      items={rows}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={(row) => (
        <TaskListItem row={row} columnCount={columnCount} onExpand={() => setIsUpcomingExpanded(true)} />
      )}
      listHeader={
        <>
          {showsIntro && (
            <>
              <Greeting />
              <AttentionCard />
              <NotificationPrompt />
            </>
          )}
          <TaskControls
            key={resetCount}
            view={view}
            filter={filter}
            onViewChange={setView}
            onFilterChange={setFilter}
            onSearch={setSearchText}
          />
          {view === 'week' && (
            <WeekView filter={filter} searchText={searchText} onClearFilters={clearFilters} />
          )}
        </>
      }
      listFooter={view === 'list' && <TaskListFooter taskList={taskList} onClearFilters={clearFilters} />}
      floatingButton={
        <FloatingButton icon={Plus} label={t('planner.newTask')} onPress={() => router.push('/tasks/new')} />
      }
    />
  );
}
