import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { useOccurrenceSummary } from '@/hooks/planner/useOccurrenceSummary';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { joinParts } from '@/i18n/describeTask';
import type { Occurrence } from '@/logic/model/assignment';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { TaskMenuButton } from './TaskMenuButton';
import { ICON_BY_KIND } from '../task/kindIcons';
import { RatioBar } from '../task/RatioBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

interface WeekCardProps {
  occurrence: Occurrence;
  /** Stacks the content to fit one of seven columns. */
  isNarrow?: boolean;
}

/** A compact card. For a skipped date without results, only its menu is a control. */
export function WeekCard({ occurrence, isNarrow }: WeekCardProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const { counts, cancellationText, rescheduleText, assigneesText, ratioText, accessibleName } =
    useOccurrenceSummary(occurrence);
  const { title, kind } = occurrence.taskContent;
  const isCancelled = Boolean(cancellationText);

  const content = (
    <>
      <Column gap="xs" fill={!isNarrow}>
        <Row gap="xs" wrap={isNarrow}>
          <Icon icon={ICON_BY_KIND[kind]} color={isCancelled ? 'textSecondary' : kind} size={14} />
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinParts([formatter.formatTime(occurrence.dueAt, timeZone), !isNarrow && assigneesText])}
          </AppText>
          {occurrence.repeatDays && <Icon icon={Repeat} size={12} />}
        </Row>
        <AppText
          variant={isNarrow ? 'captionBold' : 'bodyBold'}
          color={isCancelled ? 'textSecondary' : 'text'}
          numberOfLines={3}
          style={isCancelled && styles.cancelledTitle}
        >
          {title}
        </AppText>
        {isNarrow && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {cancellationText ?? assigneesText}
          </AppText>
        )}
        {rescheduleText && (
          <AppText variant="caption" color="accent">
            {rescheduleText}
          </AppText>
        )}
        {!isCancelled && <RatioBar counts={counts} />}
      </Column>
      <View style={isNarrow ? styles.narrowState : styles.state}>
        {!isCancelled && <AppText variant={isNarrow ? 'figureSmall' : 'figure'}>{ratioText}</AppText>}
        {isCancelled && isNarrow && <Icon icon={CalendarOff} size={16} />}
        {cancellationText && !isNarrow && <Pill label={cancellationText} color="textSecondary" />}
      </View>
    </>
  );
  const bodyProps = {
    'aria-label': accessibleName,
    style: isNarrow ? styles.narrowBody : styles.body,
    children: content,
  };

  return (
    <Card
      stripColor={isCancelled ? undefined : kind}
      isPadded={false}
      style={isCancelled && styles.cancelledCard}
    >
      {occurrence.cancelledAt !== null ? (
        <View accessible role="group" {...bodyProps} />
      ) : (
        <Touchable onPress={() => router.push(`/results/${occurrence.id}`)} {...bodyProps} />
      )}
      <View style={[styles.menu, !isNarrow && styles.centeredMenu]}>
        <TaskMenuButton occurrence={occurrence} />
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: LAYOUT.touchTarget + SPACING.xs,
  },
  narrowBody: { gap: SPACING.sm, padding: SPACING.sm, paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  state: { minWidth: LAYOUT.touchTarget + SPACING.sm, alignItems: 'flex-end' },
  narrowState: { minHeight: LAYOUT.touchTarget - 2 * SPACING.md, justifyContent: 'center' },
  menu: { position: 'absolute', right: 0, bottom: 0 },
  centeredMenu: { top: 0, justifyContent: 'center' },
  cancelledCard: {
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
  },
  cancelledTitle: { textDecorationLine: 'line-through' },
}));
