import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { Notice } from 'components/ui/Notice';
import { RecordingMapLayout } from 'components/walk/RecordingMapLayout';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useFormat } from 'hooks/common/useFormat';
import { useRouteFavourite } from 'hooks/library/useRouteFavourite';
import { useSaveFavourite } from 'hooks/library/useSaveFavourite';
import type { StackParams } from 'types/navigation';
import { joinQuantity } from 'utils/format';
import { buildTraceLine } from 'utils/routeFromTrace';
import { buildRouteMarkers } from 'utils/routeMarkers';

/** Shows the line that a walk with gaps gives as a favourite route, before it is saved. */
export function FavouriteLineScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<StackParams, 'FavouriteLine'>): ReactElement {
  const { route, recording } = params;
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const saveRoute = useSaveFavourite();
  const { isRunning, runExclusive } = useExclusiveAction();
  const { isSaved } = useRouteFavourite(route.id);
  const isFocused = useIsFocused();
  const { droppedLines, droppedLengthM, straightLengthM } = buildTraceLine(
    recording.points,
  );
  const describeLength = (lengthM: number): { distance: string } => ({
    distance: joinQuantity(formatDistance(lengthM / 1000)),
  });

  // The Paywall can also save the route.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isFocused, isSaved, navigation]);

  return (
    <RecordingMapLayout
      recording={recording}
      mapContent={{
        plannedLine: route.geometry,
        markers: buildRouteMarkers(route),
        traceChunks: droppedLines.map((geometry, index) => ({
          id: `dropped-${index}`,
          geometry,
        })),
      }}
      footer={
        <ActionButton
          icon='star-outline'
          label={t('walkSummary.favouriteLine.save')}
          isBusy={isRunning}
          isThrottled
          onPress={() => runExclusive(() => saveRoute(route))}
        />
      }
    >
      <AppText role='heading' variant='sheetTitle'>
        {t('walkSummary.favouriteLine.title')}
      </AppText>
      <AppText variant='detail' colour='secondaryText'>
        {t(
          'walkSummary.favouriteLine.detail',
          describeLength(route.actualKm * 1000),
        )}
      </AppText>
      {droppedLengthM > 0 && (
        <Notice
          tone='caution'
          title={t(
            'walkSummary.favouriteLine.dropped',
            describeLength(droppedLengthM),
          )}
          detail={t('walkSummary.favouriteLine.droppedDetail')}
        />
      )}
      {straightLengthM > 0 && (
        <Notice
          tone='caution'
          title={t(
            'walkSummary.favouriteLine.straight',
            describeLength(straightLengthM),
          )}
          detail={t('walkSummary.favouriteLine.straightDetail')}
        />
      )}
    </RecordingMapLayout>
  );
}
