import { create } from 'zustand';

import type { SpeechOutput } from '@/services/speech';

export const useSpokenTexts = create<{ texts: string[] }>(() => ({ texts: [] }));

/** Speaks through `adapter` and lists each text for the dev panel and, as `getSpokenTexts`, for browser tests. */
export function createRecordingSpeechOutput(adapter: SpeechOutput): SpeechOutput {
  Object.assign(globalThis, { getSpokenTexts: () => useSpokenTexts.getState().texts });
  return {
    speakText(text, language) {
      useSpokenTexts.setState((state) => ({ texts: [...state.texts, text] }));
      adapter.speakText(text, language);
    },
    stopSpeaking: () => adapter.stopSpeaking(),
  };
}
