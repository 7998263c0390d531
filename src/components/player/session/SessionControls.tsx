import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { ReportValues } from '@/logic/player/reportValues';
import type { SessionEvent, SessionState } from '@/logic/player/sessionState';
import type { SessionStep } from '@/logic/player/sessionSteps';
import { LAYOUT } from '@/theme';

import { Button, IconButton } from '../../ui/Button';

/** Keeps a double tap on Done from completing two sets. */
const MIN_SET_MS = 400;

const ICON_BY_EVENT = { back: SkipBack, pause: Pause, resume: Play, complete: Check, skip: SkipForward };

interface SessionControlsProps {
  step: SessionStep;
  state: SessionState;
  onEvent(event: SessionEvent): void;
}

export function SessionControls({ step, state, onEvent }: SessionControlsProps) {
  const { t } = useTranslation();
  const { trigger } = useFormContext<ReportValues>();
  const mainEvent = state.status === 'paused' ? 'resume' : step.durationSec === null ? 'complete' : 'pause';

  async function completeSet(): Promise<void> {
    const exercisePath = `exerciseResults.${step.exerciseIndex}` as const;
    if (await trigger([`${exercisePath}.sets.${step.setIndex}`, `${exercisePath}.testValue`]))
      onEvent('complete');
  }

  function getControlProps(event: keyof typeof ICON_BY_EVENT) {
    return {
      icon: ICON_BY_EVENT[event],
      label: t(`player.session.controls.${event}`),
      onPress: event === 'complete' ? completeSet : () => onEvent(event),
    };
  }

  const iconButtonProps = { isOutlined: true, color: 'accent', style: styles.iconButton } as const;
  return (
    <>
      <IconButton {...iconButtonProps} {...getControlProps('back')} />
      <Button
        fill
        disabled={mainEvent === 'complete' && state.stepElapsedMs < MIN_SET_MS}
        {...getControlProps(mainEvent)}
      />
      <IconButton {...iconButtonProps} {...getControlProps('skip')} />
    </>
  );
}

const styles = StyleSheet.create({ iconButton: { width: LAYOUT.buttonHeight, height: LAYOUT.buttonHeight } });
