import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { StyleSheet } from 'react-native';

import { restoreTask } from '@/hooks/planner/taskCommands';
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

export function ArchivedTaskCard({ task }: { task: Task }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { teamId, timeZone } = useActiveTeam();
  const assigneesText = useAssigneesText(task.assignees);
  const { id, title, kind, dueAt, repeatDays, repeatUntil } = task;
  return (
    <Card stripColor={kind} style={styles.card}>
      <Column gap="xs">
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
          ])}
        </AppText>
      </Column>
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
