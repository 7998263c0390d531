import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { countSets, type ReportValues } from '@/logic/player/reportValues';
import { SECOND_MS } from '@/logic/time';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';

const RING_SIZE = 104;

export function SessionSummary({ activeMs }: { activeMs: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { doneCount, totalCount } = countSets(
    useWatch<ReportValues, 'exerciseResults'>({ name: 'exerciseResults' }),
  );
  return (
    <Column gap="xs" align="center">
      <ProgressRing size={RING_SIZE} color="done" progress={doneCount / totalCount}>
        <Icon icon={Check} color="done" size={36} />
      </ProgressRing>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {t('player.session.finishedTitle')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {joinParts([
          t('player.doneOf', { done: doneCount, total: totalCount }),
          doneCount && formatter.formatSeconds(Math.round(activeMs / SECOND_MS)),
        ])}
      </AppText>
    </Column>
  );
}
