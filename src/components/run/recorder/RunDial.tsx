import type { TFunction } from 'i18next';
import { type TextStyle, useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { spellDuration, spellWork } from '@/i18n/describeAnnouncement';
import type { Formatter } from '@/i18n/formatter';
import type { RunState } from '@/logic/run/engine';
import { countWorkIntervals, getCurrentPhase } from '@/logic/run/intervals';
import type { LiveMetrics } from '@/logic/run/liveMetrics';
import type { LiveRun } from '@/recorder/runJournal';
import { TYPOGRAPHY } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Flex';
import { ProgressRing } from '../../ui/ProgressRing';

const MIN_RING_SIZE = 190;
const MAX_RING_SIZE = 280;
/** The height of everything else on the recorder. */
const RESERVED_HEIGHT = 480;
/** The ring size that each character of the largest figure needs. */
const RING_SIZE_PER_CHARACTER = 70;
const DIAL_STYLE = { flexGrow: 1 };

function fitValueStyle(value: string, ringSize: number): TextStyle {
  const { fontSize, lineHeight } = TYPOGRAPHY.figureHuge;
  const scale = Math.min(1, ringSize / (value.length * RING_SIZE_PER_CHARACTER));
  return { fontSize: scale * fontSize, lineHeight: scale * lineHeight };
}

function describeTitle({ session, state }: LiveRun, t: TFunction): string {
  const phase = getCurrentPhase(state.intervalProgress);
  const total = countWorkIntervals(state.intervalProgress);
  if (phase) return t('recorder.intervalTitle', { number: phase.idx, total });
  if (total > 0) return t('recorder.intervalsFinished');
  if (state.isTargetReached) return t('recorder.targetReached');
  return session.assignment?.taskContent.title ?? t('recorder.freeRun');
}

/** Without a plan, the ring fills once per kilometre. After a plan's end it stays full. */
function describeRing({ plan }: RunState, { countdown, distanceM }: LiveMetrics, formatter: Formatter) {
  if (!countdown) {
    const progress = plan ? 1 : (distanceM % 1000) / 1000;
    return { progress, value: formatter.formatKilometers(distanceM), unitKey: 'kilometersCovered' } as const;
  }
  const progress = 1 - countdown.remainingAmount / countdown.amount;
  const remainingAmount = Math.ceil(countdown.remainingAmount);
  if (countdown.unit === 'sec')
    return { progress, value: formatter.formatDuration(remainingAmount), unitKey: 'timeToGo' } as const;
  return remainingAmount < 1000
    ? ({ progress, value: String(remainingAmount), unitKey: 'metersToGo' } as const)
    : ({ progress, value: formatter.formatKilometers(remainingAmount), unitKey: 'kilometersToGo' } as const);
}

function describeCaption({ intervalProgress, splits }: RunState, t: TFunction, formatter: Formatter) {
  const nextPhase = intervalProgress.phases[intervalProgress.phaseEnds.length + 1];
  if (nextPhase?.kind === 'work')
    return t('recorder.nextWork', { amount: spellWork(nextPhase.block, t, formatter) });
  if (nextPhase) return t('recorder.nextRest', { amount: spellDuration(nextPhase.block.restSec, t) });
  if (getCurrentPhase(intervalProgress)) return t('recorder.lastPhase');
  if (intervalProgress.phases.length > 0) return t('recorder.finishHint');
  const lastSplit = splits.at(-1);
  return lastSplit && t('recorder.lastSplit', { duration: formatter.formatDuration(lastSplit.sec) });
}

/** The current interval or target with its countdown, large enough to read at arm's length. */
export function RunDial({ run, metrics }: { run: LiveRun; metrics: LiveMetrics }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const size = Math.max(
    MIN_RING_SIZE,
    Math.min(MAX_RING_SIZE, useWindowDimensions().height - RESERVED_HEIGHT),
  );
  const phase = getCurrentPhase(run.state.intervalProgress);
  const activeColor = phase?.kind === 'rest' ? 'accent' : 'run';
  const color = run.state.status === 'paused' ? 'textSecondary' : activeColor;
  const { progress, value, unitKey } = describeRing(run.state, metrics, formatter);
  return (
    <Column justify="center" style={DIAL_STYLE}>
      <AppText role="heading" variant="title" align="center" numberOfLines={2}>
        {describeTitle(run, t)}
      </AppText>
      <ProgressRing progress={progress} size={size} color={color}>
        <Column accessible role="timer" align="center" gap="none">
          {phase && (
            <AppText variant="label" color={color}>
              {t(`recorder.phases.${phase.kind}`)}
            </AppText>
          )}
          <AppText variant="figureHuge" style={fitValueStyle(value, size)} allowFontScaling={false}>
            {value}
          </AppText>
          <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {t(`recorder.${unitKey}`)}
          </AppText>
        </Column>
      </ProgressRing>
      <AppText color="textSecondary" align="center">
        {describeCaption(run.state, t, formatter)}
      </AppText>
    </Column>
  );
}
