import type { ReactNode } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { getFirstName } from '@/logic/text';

import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';

function getDayPeriod(hour: number) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** The date and a greeting at the top of Tasks. */
export function Greeting({ accessory }: { accessory?: ReactNode }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const { displayName } = useCurrentUser();
  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="caption" color="textSecondary">
          {formatter.formatDate(currentTimeMs, 'long')}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {t(`shell.greetings.${getDayPeriod(new Date(currentTimeMs).getHours())}`)}{' '}
          <AppText variant="title" color="accent">
            {getFirstName(displayName)}
          </AppText>
        </AppText>
      </Column>
      {accessory}
    </Row>
  );
}
