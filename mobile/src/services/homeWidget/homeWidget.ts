import type { Units } from 'types/domain';

export interface HomeWidgetContent {
  /** Null until the first saved walk. */
  lastWalkDistanceM: number | null;
  units: Units;
  wallpaperId: string;
}

export interface HomeWidget {
  update(content: HomeWidgetContent): Promise<void>;
  clear(): Promise<void>;
}
