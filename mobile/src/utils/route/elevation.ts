import type { Route } from 'types/domain';

export type ElevationProfile = [offsetM: number, heightM: number][];
export type Terrain = 'flat' | 'gentle' | 'hilly' | 'veryHilly';

/** The least climb, in metres per kilometre, of each terrain above `flat`. */
const MIN_CLIMB_RATES = { gentle: 4, hilly: 20, veryHilly: 45 };

/** Returns null without elevation data. */
export function getProfile({
  elevationProfile,
}: Route): ElevationProfile | null {
  return elevationProfile && elevationProfile.length > 1
    ? elevationProfile
    : null;
}

export function interpolateHeightM(
  profile: ElevationProfile,
  offsetM: number,
): number {
  const index = profile.findLastIndex(([pointM]) => pointM <= offsetM);
  const [fromM, fromHeightM] = profile[Math.max(index, 0)];
  const [toM, toHeightM] = profile[index + 1] ?? [fromM, fromHeightM];
  const fraction = toM > fromM ? (offsetM - fromM) / (toM - fromM) : 0;
  return fromHeightM + (toHeightM - fromHeightM) * fraction;
}

/** A walk that only descends is not flat, so the larger of ascent and descent counts. */
export function classifyTerrain({
  ascentM,
  descentM,
  actualKm,
}: Route): Terrain {
  const climbRate = Math.max(ascentM ?? 0, descentM ?? 0) / actualKm;
  if (climbRate >= MIN_CLIMB_RATES.veryHilly) return 'veryHilly';
  if (climbRate >= MIN_CLIMB_RATES.hilly) return 'hilly';
  return climbRate >= MIN_CLIMB_RATES.gentle ? 'gentle' : 'flat';
}
