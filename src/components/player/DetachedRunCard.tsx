import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDetachedRun } from '@/hooks/run/useDetachedRun';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Assignment } from '@/logic/model/assignment';
import type { Run } from '@/logic/model/run';
import { SPACING } from '@/theme';

import { RunRow } from '../progress/RunRow';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';

interface DetachedRunCardProps {
  assignment: Assignment;
  /** The button that attaches the run. */
  children(run: Run): ReactNode;
}

/** Offers the run that an undo detached from `assignment`. It renders nothing when there is none. */
export function DetachedRunCard({ assignment, children }: DetachedRunCardProps) {
  const currentTimeMs = useCurrentTime();
  const run = useDetachedRun(assignment);
  if (!run) return null;
  return (
    <Card isPadded={false} isHighlighted>
      <RunRow run={run} currentTimeMs={currentTimeMs} />
      <Row style={styles.action}>{children(run)}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { padding: SPACING.lg, paddingTop: SPACING.xs } });
