export const map = {
  credit: '© OpenStreetMap contributors',
  facilities: {
    toilet: 'Toilets',
    'drinking-water': 'Drinking water',
    playground: 'Playground',
    viewpoint: 'Viewpoint',
  },
  position: 'Your position',
  tilesUnavailable: 'No map background',
} as const;
