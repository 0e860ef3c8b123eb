export const offlineMap = {
  offline: 'Offline · saved map',
  savedMap: 'Saved map',
  ready: 'Ready offline',
} as const;
