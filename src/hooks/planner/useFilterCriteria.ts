import { TASK_KINDS } from '@/logic/model/taskContent';
import { OCCURRENCE_STATES, type TaskFilter } from '@/logic/planner/taskFilter';

import { useGroups } from '../useRoster';
import { useTranslation } from '../useTranslation';

interface FilterOption {
  key: string;
  label: string;
  isSelected: boolean;
  toggleOption(): void;
}

export interface FilterCriterion {
  title: string;
  options: FilterOption[];
}

/**
 * Every value that the task list can be filtered by, with its label and its state in `filter`. The groups are
 * read only while `isChoosing` or while one is selected.
 */
export function useFilterCriteria(
  filter: TaskFilter,
  onChange: (filter: TaskFilter) => void,
  isChoosing: boolean,
): FilterCriterion[] {
  const { t } = useTranslation();
  const { data: groups = [] } = useGroups(isChoosing || filter.groupIds.length > 0);

  function createOption<Field extends keyof TaskFilter>(
    field: Field,
    value: TaskFilter[Field][number],
    label: string,
  ): FilterOption {
    const values: readonly string[] = filter[field];
    const isSelected = values.includes(value);
    const toggledValues = isSelected ? values.filter((other) => other !== value) : [...values, value];
    return {
      key: `${field}:${value}`,
      label,
      isSelected,
      toggleOption: () => onChange({ ...filter, [field]: toggledValues }),
    };
  }

  return [
    {
      title: t('planner.filter.kind'),
      options: TASK_KINDS.map((kind) => createOption('kinds', kind, t(`task.kinds.${kind}`))),
    },
    {
      title: t('planner.filter.assignees'),
      options: [
        createOption('assigneeTypes', 'team', t('planner.assignees.team')),
        ...groups.map(({ id, name }) => createOption('groupIds', id, name)),
        createOption('assigneeTypes', 'players', t('planner.assignees.players')),
      ],
    },
    {
      title: t('planner.filter.state'),
      options: OCCURRENCE_STATES.map((state) =>
        createOption('states', state, t(`planner.filter.states.${state}`)),
      ),
    },
  ];
}
