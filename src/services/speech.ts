import type { Language } from '@/logic/model/common';

export interface SpeechOutput {
  /** Queues `text` and returns at once. A failure to speak is not an error. */
  speakText(text: string, language: Language): void;
  stopSpeaking(): void;
}
