export const map = {
  credit: '© OpenStreetMap contributors',
  position: 'Your position',
  tilesUnavailable: 'Map background unavailable',
} as const;
