/** Localised text for the lock screen. */
export interface LiveActivityContent {
  /** The walk's state: "Recording", "Paused", "Waiting for you to walk". */
  title: string;
  /** Elapsed time, distance and remaining distance. */
  subtitle: string;
  /** The completed fraction of the route, or null without a route. */
  progress: number | null;
}

/** No method rejects: a walk continues when the user has disabled live activities. */
export interface LiveActivity {
  /** Works only in the foreground. Replaces any current activity. */
  start(content: LiveActivityContent): Promise<void>;
  /** Also reaches an activity that an earlier process started. */
  update(content: LiveActivityContent): Promise<void>;
  /** Also ends an activity that an earlier process left behind. */
  end(): Promise<void>;
}
