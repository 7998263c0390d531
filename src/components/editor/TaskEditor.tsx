import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useGroups, useRoster } from '@/hooks/useRoster';

import { TaskForm, type TaskFormProps } from './TaskForm';
import { Screen } from '../shell/Screen';
import { QueryFallback } from '../ui/QueryBoundary';

/** Shows the form once the team's players and groups are known. */
export function TaskEditor(props: Omit<TaskFormProps, 'assigneeOptions'>) {
  const result = combineQueryResults({ roster: useRoster(), groups: useGroups() });
  if (!result.data) {
    return (
      <Screen isFullWidth title={props.title}>
        <QueryFallback result={result} />
      </Screen>
    );
  }
  return (
    <TaskForm
      {...props}
      assigneeOptions={{ players: result.data.roster.players, groups: result.data.groups }}
    />
  );
}
