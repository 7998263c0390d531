import { getLanguage } from '@/i18n';
import { getServices } from '@/services';

import { useDraft } from '../useDraft';

/** Speech for the guided session and the rest timer. Muting is remembered for the user on this device. */
export function useSpokenCues() {
  const [isMuted = false, setIsMuted] = useDraft<boolean>('sessionCuesMuted');
  const { speechOutput } = getServices();
  return {
    isMuted,
    toggleMuted(): void {
      speechOutput.stopSpeaking();
      setIsMuted(!isMuted);
    },
    /** Interrupts the previous cue, which is out of date. */
    speakCue(text: string): void {
      if (isMuted) return;
      speechOutput.stopSpeaking();
      speechOutput.speakText(text, getLanguage());
    },
  };
}
