import Flag from 'lucide-react-native/icons/flag';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSetNumber } from '@/i18n/describeSession';
import { describeExercise, joinParts } from '@/i18n/describeTask';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { TaskContent } from '@/logic/model/taskContent';
import { parseWeightKg } from '@/logic/parseInput';
import { getSetFieldNames } from '@/logic/player/exerciseResults';
import type { ReportValues } from '@/logic/player/reportValues';
import type { SessionState } from '@/logic/player/sessionState';
import type { SessionStep } from '@/logic/player/sessionSteps';

import { SessionProgressBar } from './SessionProgressBar';
import { SessionRing } from './SessionRing';
import { KindTile } from '../../task/KindLabel';
import { AppText, type AppTextProps } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/Flex';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SetFields } from '../report/SetFields';
import { TestValueField } from '../report/TestValueField';

interface SessionStepViewProps {
  taskContent: TaskContent;
  step: SessionStep;
  /** undefined during the last set. */
  nextStep: SessionStep | undefined;
  state: SessionState;
}

/** "Set 2 of 3 · 10 reps · 16 kg", with the weight that the set would be logged with. */
function SetCaption({ step, ...textProps }: { step: SessionStep } & AppTextProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = `exerciseResults.${step.exerciseIndex}.sets.${step.setIndex}.weightKg` as const;
  const weightKg = parseWeightKg(useWatch<ReportValues, typeof name>({ name })) ?? undefined;
  return (
    <AppText color="textSecondary" {...textProps}>
      {joinParts([
        describeSetNumber(step, t),
        describeExercise({ ...step.exercise, weightKg, sets: 1, restSec: 0 }, t, formatter),
      ])}
    </AppText>
  );
}

function NextStepCard({ taskContent, nextStep }: Pick<SessionStepViewProps, 'taskContent' | 'nextStep'>) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {nextStep ? (
        <ListRow
          leading={<KindTile kind={taskContent.kind} />}
          title={t('player.session.next', { name: nextStep.exercise.name })}
          subtitle={<SetCaption step={nextStep} variant="caption" />}
        />
      ) : (
        <ListRow leading={<IconTile icon={Flag} />} title={t('player.session.lastSet')} />
      )}
    </ListCard>
  );
}

export function SessionStepView({ taskContent, step, nextStep, state }: SessionStepViewProps) {
  const { t } = useTranslation();
  const { kind, painLimit } = taskContent;
  const { exercise, exerciseIndex, setIndex } = step;
  const isEditable = step.durationSec === null && KIND_DEFINITIONS[kind].trackingUnit === 'set';
  return (
    <>
      <SessionProgressBar exerciseIndex={exerciseIndex} color={kind} />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Column gap="none">
          <AppText role="heading" aria-level={2} variant="title" align="center">
            {exercise.name}
          </AppText>
          <SetCaption step={step} align="center" />
        </Column>
        <SessionRing step={step} state={state} kind={kind} />
        {isEditable &&
          (exercise.test ? (
            <TestValueField
              key={exerciseIndex}
              exercise={exercise}
              exerciseIndex={exerciseIndex}
              unit={exercise.test.unit}
            />
          ) : (
            <SetFields
              key={state.stepIndex}
              {...{ exercise, exerciseIndex, setIndex }}
              fieldNames={getSetFieldNames(exercise, kind)}
            />
          ))}
        {exercise.cue ? <AppText align="center">{exercise.cue}</AppText> : null}
        {painLimit !== null && (
          <AppText variant="captionBold" color={kind} align="center">
            {t('player.pain.limit', { limit: painLimit })}
          </AppText>
        )}
      </Column>
      <NextStepCard taskContent={taskContent} nextStep={nextStep} />
    </>
  );
}
