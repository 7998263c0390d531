import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/logic/model/assignment';
import type { AssignmentGroupName } from '@/logic/player/assignmentGroups';
import type { ColorName } from '@/theme';

import { AssignmentRow } from './AssignmentRow';
import { NextAssignmentCard } from './NextAssignmentCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';

const PAGE_SIZE = 15;

const APPEARANCE_BY_GROUP: Record<AssignmentGroupName, { color: ColorName; initialRowCount: number }> = {
  today: { color: 'accent', initialRowCount: PAGE_SIZE },
  upcoming: { color: 'accent', initialRowCount: 4 },
  overdue: { color: 'missed', initialRowCount: 4 },
  done: { color: 'done', initialRowCount: 4 },
};

interface AssignmentSectionProps {
  groupName: AssignmentGroupName;
  assignments: Assignment[];
  /** Shown as a large card if it is one of `assignments`. */
  nextAssignment: Assignment | undefined;
  currentTimeMs: number;
}

export function AssignmentSection({
  groupName,
  assignments,
  nextAssignment,
  currentTimeMs,
}: AssignmentSectionProps) {
  const { t } = useTranslation();
  const { color, initialRowCount } = APPEARANCE_BY_GROUP[groupName];
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (assignments.length === 0) return null;
  const rowAssignments = assignments.filter((assignment) => assignment !== nextAssignment);
  return (
    <Section
      title={t(`player.groups.${groupName}`)}
      color={color}
      accessory={
        <AppText variant="figureSmall" color="textSecondary">
          {assignments.length}
        </AppText>
      }
    >
      {nextAssignment && assignments.includes(nextAssignment) && (
        <NextAssignmentCard assignment={nextAssignment} currentTimeMs={currentTimeMs} />
      )}
      {rowAssignments.length > 0 && (
        <ListCard>
          {rowAssignments.slice(0, rowCount).map((assignment) => (
            <AssignmentRow key={assignment.id} assignment={assignment} currentTimeMs={currentTimeMs} />
          ))}
          {rowAssignments.length > rowCount && (
            <Button
              variant="text"
              label={t('common.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
