import type { Speech } from 'services/speech/speech';

export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];

  async speakText(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }

  async stopSpeaking(): Promise<void> {
    // Nothing plays, so there is no utterance to interrupt.
  }
}
