import { useTranslation } from 'react-i18next';

import { useAppSelector } from 'hooks/common/useStore';
import {
  selectPreferences,
  selectUnits,
} from 'store/preferences/preferencesSlice';
import {
  computeGoalThresholdKm,
  formatGoalValue,
} from 'utils/history/progress';

export interface WeeklyGoal {
  goalKm: number;
  /** The least distance that meets the goal. */
  thresholdKm: number;
  /** "20 km". */
  text: string;
}

export function useWeeklyGoal(): WeeklyGoal | null {
  const { t } = useTranslation();
  const units = useAppSelector(selectUnits);
  const goalKm = useAppSelector(
    (state) => selectPreferences(state).weeklyGoalKm,
  );
  if (!goalKm) return null;
  return {
    goalKm,
    thresholdKm: computeGoalThresholdKm(goalKm, units),
    text: `${formatGoalValue(goalKm, units)} ${t(`units.distance.${units}`)}`,
  };
}
