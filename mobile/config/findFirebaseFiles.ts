import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Environment } from './readBuildSettings';

export interface FirebaseFiles {
  android: string;
  ios: string;
}

/** Returns undefined when Firebase is not configured, and throws when it is half configured. */
export function findFirebaseFiles(
  projectRoot: string,
  { GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST }: Environment,
): FirebaseFiles | undefined {
  const files = {
    android: path.resolve(
      projectRoot,
      GOOGLE_SERVICES_JSON || 'google-services.json',
    ),
    ios: path.resolve(
      projectRoot,
      GOOGLE_SERVICE_INFO_PLIST || 'GoogleService-Info.plist',
    ),
  };
  const missingPaths = Object.values(files).filter(
    (filePath) => !existsSync(filePath),
  );
  if (missingPaths.length === 0) return files;

  const hasVariable = Boolean(
    GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST,
  );
  if (missingPaths.length === 1 || hasVariable) {
    throw new Error(
      `Firebase needs the service files of both platforms. Missing: ${missingPaths.join(', ')}.`,
    );
  }
  return undefined;
}
