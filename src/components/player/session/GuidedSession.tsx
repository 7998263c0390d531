import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useGuidedSession } from '@/hooks/player/useGuidedSession';
import { useReportForm } from '@/hooks/player/useReportForm';
import { useSpokenCues } from '@/hooks/player/useSpokenCues';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCue } from '@/i18n/describeSession';
import type { Assignment } from '@/logic/model/assignment';
import { hasRunResult } from '@/logic/player/reportValues';
import { findNextWorkStep } from '@/logic/player/sessionState';
import { buildSessionSteps } from '@/logic/player/sessionSteps';

import { SessionControls } from './SessionControls';
import { SessionStepView } from './SessionStepView';
import { SessionSummary } from './SessionSummary';
import { Screen } from '../../shell/Screen';
import { Button, IconButton } from '../../ui/Button';
import { FeedbackFields } from '../report/FeedbackFields';
import { MarkDoneButton } from '../report/MarkDoneButton';

interface GuidedSessionProps {
  assignment: Assignment;
  /** Limits the session to one exercise. */
  exerciseIndex: number | undefined;
}

export function GuidedSession({ assignment, exerciseIndex }: GuidedSessionProps) {
  const { t } = useTranslation();
  const { taskContent } = assignment;
  const form = useReportForm(assignment);
  const { isMuted, toggleMuted, speakCue } = useSpokenCues();
  const [steps] = useState(() => buildSessionSteps(taskContent, exerciseIndex));
  const { state, dispatchEvent } = useGuidedSession({
    assignment,
    form,
    steps,
    exerciseIndex,
    onCue: (cue, cueState) => speakCue(describeCue(cue, steps, cueState, t)),
  });
  const step = steps[state.stepIndex];
  const isPaused = state.status === 'paused';
  const isWholeTask = exerciseIndex === undefined && !hasRunResult(taskContent.kind);
  const openDetail = () => router.dismissTo(`/assignments/${assignment.id}`);

  return (
    <FormProvider {...form}>
      {step ? (
        <Screen
          title={taskContent.title}
          onBack={openDetail}
          headerActions={
            <>
              {step.durationSec === null && !isPaused && (
                <IconButton
                  icon={Pause}
                  label={t('player.session.controls.pause')}
                  onPress={() => dispatchEvent('pause')}
                />
              )}
              <IconButton
                icon={isMuted ? VolumeX : Volume2}
                label={t(isMuted ? 'player.session.unmute' : 'player.session.mute')}
                onPress={toggleMuted}
              />
            </>
          }
          footer={<SessionControls step={step} state={state} onEvent={dispatchEvent} />}
        >
          <SessionStepView
            taskContent={taskContent}
            step={step}
            nextStep={findNextWorkStep(steps, state.stepIndex)}
            state={state}
          />
        </Screen>
      ) : (
        <Screen
          title={taskContent.title}
          onBack={openDetail}
          footer={
            isWholeTask ? (
              <>
                <Button variant="secondary" label={t('player.session.review')} onPress={openDetail} />
                <MarkDoneButton
                  assignment={assignment}
                  onInvalid={(errors) => errors.exerciseResults && openDetail()}
                />
              </>
            ) : (
              <Button fill label={t('player.session.backToTask')} onPress={openDetail} />
            )
          }
        >
          <SessionSummary activeMs={state.activeMs} />
          {isWholeTask && <FeedbackFields taskContent={taskContent} />}
        </Screen>
      )}
    </FormProvider>
  );
}
