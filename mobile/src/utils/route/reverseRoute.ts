import type { Instruction, InstructionType, Route } from 'types/domain';

const MIRRORED_TYPES: Record<InstructionType, InstructionType> = {
  depart: 'arrive',
  straight: 'straight',
  slight_left: 'slight_right',
  left: 'right',
  sharp_left: 'sharp_right',
  slight_right: 'slight_left',
  right: 'left',
  sharp_right: 'sharp_left',
  turn_around: 'turn_around',
  arrive: 'depart',
};

interface GeometryRange {
  startIndex: number;
  endIndex: number;
}

export function canReverse({ loop, isReversible }: Route): boolean {
  return loop && isReversible !== false;
}

/** Returns the instructions for the reversed `geometry`: the server's, or else the mirrored ones. */
export function getReverseInstructions({
  geometry,
  instructions,
  reverseInstructions,
}: Pick<
  Route,
  'geometry' | 'instructions' | 'reverseInstructions'
>): Instruction[] {
  return (
    reverseInstructions ??
    instructions
      .map((instruction) => ({
        type: MIRRORED_TYPES[instruction.type],
        pointIndex: geometry.length - 1 - instruction.pointIndex,
        streetName: instruction.previousStreetName,
        previousStreetName: instruction.streetName,
      }))
      .reverse()
  );
}

function reverseProfile(profile: [number, number][]): [number, number][] {
  const lengthM = profile.at(-1)?.[0] ?? 0;
  return profile
    .map(([offsetM, heightM]): [number, number] => [lengthM - offsetM, heightM])
    .reverse();
}

/** Returns the loop `route` in the other direction. It is the same walk, so it keeps its id. */
export function reverseRoute(route: Route): Route {
  const lastIndex = route.geometry.length - 1;
  const mirrorOffset = (offsetM: number): number =>
    Math.max(Math.round(route.actualKm * 1000 - offsetM), 0);
  const reverseRanges = <Range extends GeometryRange>(
    ranges: Range[] | undefined,
  ): Range[] | undefined =>
    ranges
      ?.map((range) => ({
        ...range,
        startIndex: lastIndex - range.endIndex,
        endIndex: lastIndex - range.startIndex,
      }))
      .reverse();

  return {
    ...route,
    geometry: [...route.geometry].reverse(),
    instructions: getReverseInstructions(route),
    reverseInstructions: route.instructions,
    waypoints: route.waypoints
      .map((waypoint) =>
        typeof waypoint.offsetM === 'number'
          ? { ...waypoint, offsetM: mirrorOffset(waypoint.offsetM) }
          : waypoint,
      )
      .reverse(),
    stops: route.stops && [...route.stops].reverse(),
    sections: reverseRanges(route.sections),
    scheduledRanges: reverseRanges(route.scheduledRanges),
    warnings: reverseRanges(route.warnings),
    highlights: route.highlights
      ?.map((highlight) => ({
        ...highlight,
        pointIndex: lastIndex - highlight.pointIndex,
        offsetM: mirrorOffset(highlight.offsetM),
      }))
      .reverse(),
    ascentM: route.descentM,
    descentM: route.ascentM,
    elevationProfile:
      route.elevationProfile && reverseProfile(route.elevationProfile),
  };
}
