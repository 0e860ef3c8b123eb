export const WALLPAPERS = [
  { id: 'meadow', nameKey: 'wallpapers.meadow', premium: false, isDark: false },
  {
    id: 'harbour',
    nameKey: 'wallpapers.harbour',
    premium: false,
    isDark: false,
  },
  { id: 'autumn', nameKey: 'wallpapers.autumn', premium: true, isDark: false },
  { id: 'winter', nameKey: 'wallpapers.winter', premium: true, isDark: false },
  { id: 'dusk', nameKey: 'wallpapers.dusk', premium: true, isDark: true },
  { id: 'summit', nameKey: 'wallpapers.summit', premium: true, isDark: false },
] as const;

export type Wallpaper = (typeof WALLPAPERS)[number];

export type WallpaperId = Wallpaper['id'];

const DEFAULT_WALLPAPER = WALLPAPERS[0];

export const DEFAULT_WALLPAPER_ID: WallpaperId = DEFAULT_WALLPAPER.id;

/** The size of a medium iOS widget, in points. */
export const WALLPAPER_SIZE = { width: 364, height: 170 } as const;

/** An unknown `wallpaperId`, which a newer app may have synced, gives the default. */
export function getWallpaper(wallpaperId: string): Wallpaper {
  return WALLPAPERS.find(({ id }) => id === wallpaperId) ?? DEFAULT_WALLPAPER;
}
