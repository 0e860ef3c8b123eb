/** The public values that a build takes from its environment. */
export interface BuildSettings {
  apiUrl: string;
  mapboxToken?: string;
  googleWebClientId?: string;
}

/** The `extra` field of the app config, which the production entry reads. */
export interface AppConfigExtra {
  buildSettings: BuildSettings;
  hasFirebase: boolean;
}
