import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';

import { useSpokenCues } from '@/hooks/player/useSpokenCues';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/logic/formatDuration';
import { SECOND_MS } from '@/logic/time';

import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';

const TICK_INTERVAL_MS = 250;
const EXTENSION_SEC = 15;

interface RestTimerProps {
  endsAt: number;
  /** Called with a later time when the rest is extended, and with null when it is over. */
  onChange(endsAt: number | null): void;
}

export function RestTimer({ endsAt, onChange }: RestTimerProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { speakCue } = useSpokenCues();
  const isFocused = useIsFocused();
  const remainingSec = Math.ceil((endsAt - useCurrentTime(TICK_INTERVAL_MS)) / SECOND_MS);
  const isOver = remainingSec <= 0;

  const finishRest = useEffectEvent(() => {
    if (isFocused) speakCue(t('player.cues.restOver'));
    onChange(null);
  });
  useEffect(() => {
    if (isOver) finishRest();
  }, [isOver]);

  return (
    <Row role="group" aria-label={t('player.session.phases.rest')}>
      <Icon icon={Timer} color="accent" />
      <AppText role="timer" variant="figureMedium" color="accent">
        {formatDuration(remainingSec)}
      </AppText>
      <AppText color="textSecondary" fill>
        {t('player.session.phases.rest')}
      </AppText>
      <Button
        variant="text"
        label={`+${t('units.sec', { value: EXTENSION_SEC })}`}
        onPress={() => onChange(endsAt + EXTENSION_SEC * SECOND_MS)}
      />
      <IconButton icon={X} label={t('player.skipRest')} onPress={() => onChange(null)} />
    </Row>
  );
}
