import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import Route from 'lucide-react-native/icons/route';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { useResultActions } from '@/hooks/results/useResultActions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { canAcknowledge, getViewableRunId, type ResultRow } from '@/logic/results/resultRows';

import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/Flex';
import { MenuSheet } from '../../ui/MenuSheet';

interface ResultActionsProps {
  row: ResultRow;
  /** An excusal that comes from an absence ends only with that absence. */
  isAbsent: boolean;
  hasOwnReply: boolean;
  onReply(): void;
}

export function ResultActions({ row, isAbsent, hasOwnReply, onReply }: ResultActionsProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { sendReview, setExcused, setCompleted } = useResultActions();
  const [isTimingSheetOpen, setIsTimingSheetOpen] = useState(false);
  const { status, completedBy, dueAt } = row.result;
  const isPastDue = dueAt < useCurrentTime();
  const runId = getViewableRunId(row);
  const isOutstanding = status === 'open' || status === 'missed';
  const canReply = !row.isFormer && (completedBy !== undefined || row.alerts.length > 0);
  const actions: (ButtonProps | false)[] = [
    canReply && {
      variant: 'primary',
      icon: MessageSquare,
      label: t(hasOwnReply ? 'results.review.editReply' : 'results.review.reply'),
      onPress: onReply,
    },
    canAcknowledge(row) && {
      icon: CheckCheck,
      label: t('results.review.acknowledge'),
      onPress: () => sendReview(row.result),
    },
    isOutstanding && {
      icon: Check,
      label: t('results.actions.markDone'),
      onPress: () => (isPastDue ? setIsTimingSheetOpen(true) : setCompleted(row, true, true)),
    },
    completedBy === 'staff' && {
      icon: Undo2,
      label: t('results.actions.markNotDone'),
      onPress: () => setCompleted(row, false),
    },
    isOutstanding && {
      icon: Minus,
      label: t('results.actions.excuse'),
      onPress: () => setExcused(row, true),
    },
    status === 'excused' &&
      !isAbsent && {
        icon: Undo2,
        label: t('results.actions.removeExcusal'),
        onPress: () => setExcused(row, false),
      },
    runId !== undefined && {
      icon: Route,
      label: t('results.openRun'),
      onPress: () => router.push(`/runs/${runId}`),
    },
    { icon: User, label: t('results.playerPage'), onPress: () => router.push(`/players/${row.playerId}`) },
  ];
  return (
    <Row wrap>
      {actions.map(
        (action) =>
          action && <Button key={action.label} variant="secondary" isCompact fill={!isWide} {...action} />,
      )}
      {isTimingSheetOpen && (
        <MenuSheet
          title={t('results.actions.timingQuestion', { name: row.name })}
          onClose={() => setIsTimingSheetOpen(false)}
          items={[
            { icon: Check, label: t('results.actions.onTime'), onPress: () => setCompleted(row, true, true) },
            {
              icon: Clock,
              label: t('results.actions.afterDueTime'),
              onPress: () => setCompleted(row, true, false),
            },
          ]}
        />
      )}
    </Row>
  );
}
