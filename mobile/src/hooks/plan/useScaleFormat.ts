import { useTranslation } from 'react-i18next';

import { useFormat } from 'hooks/common/useFormat';
import { useAppSelector } from 'hooks/common/useStore';
import { selectWalkingSpeedKmh } from 'store/library/librarySlice';
import { selectMeasure } from 'store/plan/planSlice';
import type { Measure } from 'types/plan';
import type { ScaleStep } from 'utils/distanceScale';
import {
  formatDuration,
  formatDurationText,
  joinQuantity,
  type Quantity,
} from 'utils/format';

interface ScaleFormat {
  measure: Measure;
  formatFigure(step: ScaleStep): Quantity;
  /** "3.0 km" or "1 h 15 min", for a sentence. */
  formatStep(step: ScaleStep): string;
  /** "30 km", for an end of the track. */
  formatLimit(step: ScaleStep): string;
  /** `step` in the other measure. */
  formatEquivalent(step: ScaleStep): string;
}

/** Formats the slider's steps in the current measure. */
export function useScaleFormat(): ScaleFormat {
  const { t } = useTranslation();
  const { units, formatDistance } = useFormat();
  const measure = useAppSelector(selectMeasure);
  const speedKmh = useAppSelector(selectWalkingSpeedKmh);

  if (measure === 'time') {
    return {
      measure,
      formatFigure: ({ amount }) => formatDuration(amount),
      formatStep: ({ amount }) => formatDurationText(amount),
      formatLimit: ({ amount }) => formatDurationText(amount),
      formatEquivalent: ({ distanceKm }) =>
        joinQuantity(formatDistance(distanceKm)),
    };
  }

  const unit = t(`units.distance.${units}`);
  const formatFigure = ({ amount }: ScaleStep): Quantity => ({
    value: Number.isInteger(amount) ? amount.toFixed(1) : String(amount),
    unit,
  });
  return {
    measure,
    formatFigure,
    formatStep: (step) => joinQuantity(formatFigure(step)),
    formatLimit: ({ amount }) => joinQuantity({ value: String(amount), unit }),
    formatEquivalent: ({ distanceKm }) =>
      formatDurationText((distanceKm / speedKmh) * 60),
  };
}
