import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSerialRunner, ignoreError } from '@/logic/async';

import type { SpeechOutput } from '../speech';

/** iOS speaks under a locked screen only in an active audio session, which ducks music until it ends. */
function createIosSpeechOutput(): SpeechOutput {
  const runSerially = createSerialRunner();
  let utteranceCount = 0;

  function releaseAudioSession(): void {
    void runSerially(async () => {
      if (utteranceCount === 0) await setIsAudioActiveAsync(false);
    }).catch(ignoreError);
  }

  function finishUtterance(): void {
    utteranceCount = Math.max(0, utteranceCount - 1);
    releaseAudioSession();
  }

  return {
    speakText(text, language) {
      void runSerially(async () => {
        utteranceCount += 1;
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        })
          .then(() => setIsAudioActiveAsync(true))
          .catch(ignoreError);
        Speech.speak(text, {
          language,
          useApplicationAudioSession: true,
          onDone: finishUtterance,
          onError: finishUtterance,
        });
      }).catch(finishUtterance);
    },
    stopSpeaking() {
      // Queued utterances get no callback when they are dropped.
      void runSerially(async () => {
        utteranceCount = 0;
        await Speech.stop();
      }).catch(ignoreError);
      releaseAudioSession();
    },
  };
}

/** No audio mode is set on Android, where `setAudioModeAsync` switches the speakerphone on. */
const androidSpeechOutput: SpeechOutput = {
  speakText: (text, language) => Speech.speak(text, { language }),
  stopSpeaking: () => void Speech.stop().catch(ignoreError),
};

export function createNativeSpeechOutput(): SpeechOutput {
  return Platform.OS === 'ios' ? createIosSpeechOutput() : androidSpeechOutput;
}
