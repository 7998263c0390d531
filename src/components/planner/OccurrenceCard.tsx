import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOccurrenceSummary } from '@/hooks/planner/useOccurrenceSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRepeatDays } from '@/i18n/describeSchedule';
import { joinParts } from '@/i18n/describeTask';
import type { Occurrence } from '@/logic/model/assignment';
import { LAYOUT, SPACING } from '@/theme';

import { TaskMenuButton } from './TaskMenuButton';
import { KindLabel } from '../task/KindLabel';
import { RatioBar } from '../task/RatioBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

export const OccurrenceCard = memo(function OccurrenceCard({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { counts, cancellationText, rescheduleText, dueText, assigneesText, ratioText, accessibleName } =
    useOccurrenceSummary(occurrence);
  const { id, repeatDays, taskContent } = occurrence;
  return (
    <Card stripColor={taskContent.kind} isPadded={false} style={styles.growing}>
      <Touchable
        aria-label={accessibleName}
        onPress={() => router.push(`/results/${id}`)}
        style={styles.body}
      >
        <Row wrap gap="xs" justify="space-between" style={styles.header}>
          <KindLabel kind={taskContent.kind} />
          <AppText variant="caption" color="textSecondary">
            {dueText}
          </AppText>
        </Row>
        <View style={styles.growing}>
          <AppText variant="heading" numberOfLines={2}>
            {taskContent.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinParts([
              cancellationText,
              assigneesText,
              repeatDays && describeRepeatDays(repeatDays, t, formatter),
              counts.excused && t('planner.card.excusedCount', { number: counts.excused }),
            ])}
          </AppText>
          {rescheduleText && (
            <AppText variant="captionBold" color="accent">
              {rescheduleText}
            </AppText>
          )}
        </View>
        <Row gap="md">
          <Column fill>
            <RatioBar counts={counts} />
          </Column>
          {counts.missed > 0 && (
            <AppText variant="captionBold" color="missed">
              {t('planner.card.missedCount', { number: counts.missed })}
            </AppText>
          )}
          <AppText variant="figure">{ratioText}</AppText>
        </Row>
      </Touchable>
      <View style={styles.menu}>
        {/* The key closes an open menu when the list recycles this card for another occurrence. */}
        <TaskMenuButton key={id} occurrence={occurrence} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { minHeight: LAYOUT.touchTarget - 2 * SPACING.md, paddingRight: SPACING.xxl },
  menu: { position: 'absolute', top: 0, right: SPACING.xs },
});
