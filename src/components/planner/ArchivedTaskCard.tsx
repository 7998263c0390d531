import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { restoreTask } from '@/hooks/planner/taskCommands';
import { useLatestOccurrence } from '@/hooks/planner/useArchivedTasks';
import { useAssigneesText } from '@/hooks/planner/useAssigneesText';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeDateRange, describeRepeatDays, describeTeamTime } from '@/i18n/describeSchedule';
import { joinParts } from '@/i18n/describeTask';
import type { Task } from '@/logic/model/task';
import { getLocalDate } from '@/logic/time';
import { SPACING } from '@/theme';

import { KindLabel } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ArchivedTaskCard({ task }: { task: Task }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { teamId, timeZone } = useActiveTeam();
  const assigneesText = useAssigneesText(task.assignees);
  const { id, title, kind, dueAt, repeatDays, repeatUntil } = task;
  const latestOccurrence = useLatestOccurrence(id);
  const summary = (
    <Column fill gap="xs">
      <KindLabel kind={kind} />
      <AppText variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinParts([
          assigneesText,
          repeatDays && describeRepeatDays(repeatDays, t, formatter),
          repeatUntil
            ? describeDateRange(getLocalDate(dueAt, timeZone), repeatUntil, formatter)
            : describeTeamTime(dueAt, timeZone, formatter),
          latestOccurrence === null && t('planner.archive.noResults'),
        ])}
      </AppText>
    </Column>
  );
  return (
    <Card stripColor={kind} style={styles.card}>
      {latestOccurrence ? (
        <Touchable onPress={() => router.push(`/results/${latestOccurrence.id}`)}>
          <Row>
            {summary}
            <Icon icon={ChevronRight} size={18} />
          </Row>
        </Touchable>
      ) : (
        <Row>{summary}</Row>
      )}
      <Row wrap justify="space-between">
        <AppText variant="caption" color="textSecondary">
          {t('planner.archive.archivedOn', { date: formatter.formatDate(task.updatedAt, 'withYear') })}
        </AppText>
        {/* The key resets the pending state when the list recycles this card for another task. */}
        <Button
          key={id}
          variant="secondary"
          isCompact
          icon={ArchiveRestore}
          label={t('planner.archive.restore')}
          accessibleName={t('planner.archive.restoreLabel', { title })}
          onPress={() => restoreTask(teamId, id, title)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
