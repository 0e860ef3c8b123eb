export const map = {
  credit: '© OpenStreetMap contributors',
  position: 'Your position',
  tilesUnavailable: 'No map background',
} as const;
