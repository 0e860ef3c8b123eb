import type {
  LiveActivity,
  LiveActivityContent,
} from 'services/liveActivity/liveActivity';

export class FakeLiveActivity implements LiveActivity {
  /** What the lock screen would show; null without an activity. */
  content: LiveActivityContent | null = null;

  async start(content: LiveActivityContent): Promise<void> {
    this.content = content;
  }

  async update(content: LiveActivityContent): Promise<void> {
    if (this.content) this.content = content;
  }

  async end(): Promise<void> {
    this.content = null;
  }
}
