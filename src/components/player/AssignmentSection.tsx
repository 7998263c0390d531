import type { Ref } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import type { AssignmentGroupName } from '@/logic/player/assignmentGroups';
import type { ColorName } from '@/theme';

import { AssignmentRow } from './AssignmentRow';
import { NextAssignmentCard } from './NextAssignmentCard';
import { AppText } from '../ui/AppText';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

const APPEARANCE_BY_GROUP: Record<AssignmentGroupName, { color: ColorName; initialRowCount: number }> = {
  today: { color: 'accent', initialRowCount: 15 },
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
  ref?: Ref<View>;
}

export function AssignmentSection({
  groupName,
  assignments,
  nextAssignment,
  currentTimeMs,
  ref,
}: AssignmentSectionProps) {
  const { t } = useTranslation();
  const { color, initialRowCount } = APPEARANCE_BY_GROUP[groupName];
  if (assignments.length === 0) return null;
  const rowAssignments = assignments.filter((assignment) => assignment !== nextAssignment);
  return (
    <View ref={ref} collapsable={false}>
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
          <PagedList
            items={rowAssignments}
            initialCount={initialRowCount}
            renderItem={(assignment) => (
              <AssignmentRow key={assignment.id} assignment={assignment} currentTimeMs={currentTimeMs} />
            )}
          />
        )}
      </Section>
    </View>
  );
}
