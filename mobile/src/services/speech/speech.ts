export const CUE_LANGUAGE = 'en';

/** No method rejects: a walk continues when the phone cannot speak. */
export interface Speech {
  /** Queues `text` behind any current utterance. Works with the screen locked. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
