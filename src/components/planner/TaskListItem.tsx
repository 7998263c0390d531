import { range } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { TaskListRow } from '@/logic/planner/taskSections';
import { LAYOUT, SPACING } from '@/theme';

import { OccurrenceCard } from './OccurrenceCard';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { SectionLabel } from '../ui/Section';

export function useCardColumnCount(): number {
  const { width } = useWindowDimensions();
  if (width < LAYOUT.wideBreakpoint) return 1;
  return width < LAYOUT.wideContentWidth ? 2 : 3;
}

interface TaskListItemProps {
  row: TaskListRow;
  columnCount: number;
  onExpand(): void;
}

export function TaskListItem({ row, columnCount, onExpand }: TaskListItemProps) {
  const { t } = useTranslation();
  switch (row.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <SectionLabel
            title={t(`planner.sections.${row.sectionName}`)}
            color={row.sectionName === 'overdue' ? 'late' : 'accent'}
          />
        </View>
      );
    case 'cards':
      return (
        <Row gap="md" align="stretch" style={styles.cards}>
          {range(columnCount).map((columnIndex) => {
            const occurrence = row.occurrences[columnIndex];
            return (
              <Column key={columnIndex} fill>
                {occurrence && <OccurrenceCard occurrence={occurrence} />}
              </Column>
            );
          })}
        </Row>
      );
    case 'expander':
      return (
        <Button
          variant="text"
          icon={ChevronDown}
          label={t('planner.showUpcoming', { count: row.hiddenCount })}
          onPress={onExpand}
        />
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  cards: { paddingBottom: SPACING.md },
});
