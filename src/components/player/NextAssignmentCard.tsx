import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { useCompletionActions } from '@/hooks/player/useCompletionActions';
import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { describeWorkload } from '@/i18n/describeWorkload';
import type { Assignment } from '@/logic/model/assignment';
import { hasRunResult } from '@/logic/player/reportValues';
import { applyOpacity, createStyles, getTint, RADIUS, SPACING, useColors } from '@/theme';

import { StartRunButton } from '../run/StartRunButton';
import { KindLabel } from '../task/KindLabel';
import { RunPlanBar } from '../task/RunPlanBar';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

const MAX_LARGE_TITLE_LENGTH = 30;

function MainAction({ assignment, onOpenDetail }: { assignment: Assignment; onOpenDetail(): void }) {
  const { t } = useTranslation();
  const { confirmDueDate } = useCompletionActions(assignment);
  const { canResume, openSession } = useSessionDraft(assignment);
  if (hasRunResult(assignment.taskContent.kind))
    return <StartRunButton assignmentId={assignment.id} confirmStart={confirmDueDate} />;
  if (canResume)
    return <Button icon={Play} label={t('player.session.continueSession')} onPress={openSession} />;
  return <Button label={t('player.openTask')} onPress={onOpenDetail} />;
}

export function NextAssignmentCard({
  assignment,
  currentTimeMs,
}: {
  assignment: Assignment;
  currentTimeMs: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const { dueAt, taskContent } = assignment;
  const kindColor = useColors()[taskContent.kind];
  const openDetail = () => router.navigate(`/assignments/${assignment.id}`);
  return (
    <LinearGradient
      colors={[getTint(kindColor), applyOpacity(kindColor, 0)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Touchable onPress={openDetail} style={styles.summary}>
        <Row justify="space-between">
          <KindLabel kind={taskContent.kind} />
          <Pill
            color={dueAt < currentTimeMs ? 'missed' : 'accent'}
            label={formatter.formatRelativeTime(dueAt, currentTimeMs)}
          />
        </Row>
        <AppText
          variant={taskContent.title.length > MAX_LARGE_TITLE_LENGTH ? 'titleSmall' : 'title'}
          numberOfLines={3}
        >
          {taskContent.title}
        </AppText>
        <AppText color="textSecondary">
          {joinParts([
            formatter.formatDueAt(dueAt, timeZone, currentTimeMs),
            describeWorkload(taskContent, t, formatter),
          ])}
        </AppText>
        {taskContent.runPlan && <RunPlanBar plan={taskContent.runPlan} />}
      </Touchable>
      <MainAction assignment={assignment} onOpenDetail={openDetail} />
    </LinearGradient>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  summary: { gap: SPACING.sm },
}));
