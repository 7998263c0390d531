import ListChecks from 'lucide-react-native/icons/list-checks';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/logic/formatDuration';
import type { TaskKind } from '@/logic/model/taskContent';
import type { SessionState } from '@/logic/player/sessionState';
import type { SessionStep } from '@/logic/player/sessionSteps';
import { SECOND_MS } from '@/logic/time';

import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';

const LARGE_RING_SIZE = 264;
const SMALL_RING_SIZE = 184;
const MIN_WINDOW_HEIGHT_FOR_LARGE_RING = 720;
const MAX_HUGE_FIGURE_LENGTH = 4;

interface SessionRingProps {
  step: SessionStep;
  state: SessionState;
  kind: TaskKind;
}

/** The countdown of a timed step, or the target of a step that the player ends. */
export function SessionRing({ step, state, kind }: SessionRingProps) {
  const { t } = useTranslation();
  const isLarge = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_LARGE_RING;
  const { type, durationSec, side, exercise } = step;
  const remainingSec = (durationSec ?? 0) - state.stepElapsedMs / SECOND_MS;
  const isPaused = state.status === 'paused';
  const color = type === 'work' && !isPaused ? kind : 'textSecondary';
  const untimedPhase = exercise.reps ? 'reps' : exercise.test ? 'test' : 'item';
  const figureText =
    durationSec === null ? exercise.reps?.toString() : formatDuration(Math.ceil(remainingSec));
  return (
    <ProgressRing
      size={isLarge ? LARGE_RING_SIZE : SMALL_RING_SIZE}
      color={color}
      progress={durationSec === null ? 1 : remainingSec / durationSec}
    >
      <AppText aria-live="polite" variant="label" color={color} align="center">
        {t(`player.session.phases.${isPaused ? 'paused' : durationSec === null ? untimedPhase : type}`)}
      </AppText>
      {figureText ? (
        <AppText
          role={durationSec === null ? undefined : 'timer'}
          variant={isLarge && figureText.length <= MAX_HUGE_FIGURE_LENGTH ? 'figureHuge' : 'counter'}
          allowFontScaling={false}
        >
          {figureText}
        </AppText>
      ) : (
        <Icon icon={ListChecks} color="text" size={isLarge ? 72 : 48} />
      )}
      {side && <AppText variant="bodyBold">{t(`task.sides.${side}`)}</AppText>}
    </ProgressRing>
  );
}
