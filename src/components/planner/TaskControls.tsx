import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useFilterCriteria } from '@/hooks/planner/useFilterCriteria';
import { useTranslation } from '@/hooks/useTranslation';
import { countFilterValues, EMPTY_TASK_FILTER, type TaskFilter } from '@/logic/planner/taskFilter';
import { createStyles, getTint } from '@/theme';

import { TaskFilterSheet } from './TaskFilterSheet';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { SearchField } from '../ui/SearchField';

const TASK_VIEWS = ['list', 'week'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

interface TaskControlsProps {
  view: TaskView;
  filter: TaskFilter;
  onViewChange(view: TaskView): void;
  onFilterChange(filter: TaskFilter): void;
  onSearch(searchText: string): void;
}

/** The view switch, search and filter button, with a removable chip for each selected filter value. */
export function TaskControls({ view, filter, onViewChange, onFilterChange, onSearch }: TaskControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const criteria = useFilterCriteria(filter, onFilterChange, isSheetOpen);
  const selectedOptions = criteria.flatMap(({ options }) => options.filter(({ isSelected }) => isSelected));
  const valueCount = countFilterValues(filter);
  const hasFilter = valueCount > 0;
  return (
    <>
      <Row wrap>
        {/* On phones, Yoga gives a row of growing children the whole line unless a column wraps it. */}
        <Column style={styles.growing}>
          <Row role="radiogroup" aria-label={t('planner.viewLabel')}>
            {TASK_VIEWS.map((option) => (
              <Chip
                key={option}
                label={t(`planner.views.${option}`)}
                isSelected={option === view}
                onPress={() => onViewChange(option)}
                style={styles.growing}
              />
            ))}
          </Row>
        </Column>
        <Row style={styles.search}>
          <SearchField fill label={t('planner.searchLabel')} onSearch={onSearch} />
          <IconButton
            isOutlined
            icon={SlidersHorizontal}
            color={hasFilter ? 'accent' : 'textSecondary'}
            label={
              hasFilter ? t('planner.filter.activeLabel', { number: valueCount }) : t('planner.filter.title')
            }
            onPress={() => setIsSheetOpen(true)}
            style={hasFilter && styles.activeFilter}
          />
        </Row>
      </Row>
      {selectedOptions.length > 0 && (
        <Row wrap>
          {selectedOptions.map(({ key, label, toggleOption }) => (
            <Chip
              key={key}
              role="button"
              icon={X}
              label={label}
              accessibleName={t('planner.filter.remove', { label })}
              onPress={toggleOption}
            />
          ))}
        </Row>
      )}
      {isSheetOpen && (
        <TaskFilterSheet
          criteria={criteria}
          onReset={hasFilter ? () => onFilterChange(EMPTY_TASK_FILTER) : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  growing: { flexGrow: 1 },
  // Takes nearly all free space of a shared line, and wraps to a line of its own on the narrowest phones.
  search: { flexGrow: 100, flexBasis: 180 },
  activeFilter: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
