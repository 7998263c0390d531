import Flag from 'lucide-react-native/icons/flag';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSetNumber } from '@/i18n/describeSession';
import { describeExercise, joinParts } from '@/i18n/describeTask';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { TaskContent } from '@/logic/model/taskContent';
import { getSetFieldNames } from '@/logic/player/exerciseResults';
import type { SessionState } from '@/logic/player/sessionState';
import type { SessionStep } from '@/logic/player/sessionSteps';

import { SessionProgressBar } from './SessionProgressBar';
import { SessionRing } from './SessionRing';
import { KindTile } from '../../task/KindLabel';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/Flex';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SetFields } from '../report/SetFields';
import { TestValueField } from '../report/TestValueField';

interface SessionStepViewProps {
  taskContent: TaskContent;
  step: SessionStep;
  /** The first work step of the following set. */
  nextStep: SessionStep | undefined;
  state: SessionState;
}

function NextStepCard({ taskContent, nextStep }: Pick<SessionStepViewProps, 'taskContent' | 'nextStep'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListCard>
      {nextStep ? (
        <ListRow
          leading={<KindTile kind={taskContent.kind} />}
          title={t('player.session.next', { name: nextStep.exercise.name })}
          subtitle={joinParts([
            describeSetNumber(nextStep, t),
            describeExercise({ ...nextStep.exercise, sets: 1, restSec: 0 }, t, formatter),
          ])}
        />
      ) : (
        <ListRow leading={<IconTile icon={Flag} />} title={t('player.session.lastSet')} />
      )}
    </ListCard>
  );
}

export function SessionStepView({ taskContent, step, nextStep, state }: SessionStepViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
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
          <AppText color="textSecondary" align="center">
            {joinParts([
              describeSetNumber(step, t),
              describeExercise({ ...exercise, sets: 1, restSec: 0 }, t, formatter),
            ])}
          </AppText>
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
