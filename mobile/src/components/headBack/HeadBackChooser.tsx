import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { Notice } from 'components/ui/Notice';
import { useFormat } from 'hooks/common/useFormat';
import { useGoBack } from 'hooks/common/useGoBack';
import { useHeadBackChoice } from 'hooks/headBack/useHeadBackChoice';
import { useHeadBackPath } from 'hooks/headBack/useHeadBackPath';
import { usePlannedRemainder } from 'hooks/headBack/usePlannedRemainder';
import { SPACE } from 'theme';
import { formatDurationText, joinQuantity } from 'utils/format';
import { getDestinationKind } from 'utils/walk/destination';
import { isAtDestination } from 'walk/headBack';
import type { ActiveWalk } from 'walk/snapshot';
import { ChoiceCard } from './ChoiceCard';
import { HeadBackMap } from './HeadBackMap';

/** Compares the shortest way to the walk's destination with finishing as planned. */
export function HeadBackChooser({ walk }: { walk: ActiveWalk }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatDistance } = useFormat();
  const controlsTop = useSafeAreaInsets().top + SPACE.x2;
  const [sheetHeight, setSheetHeight] = useState(0);
  const { destination, plannedRoute, averageSpeedMps, status } = walk;
  const destinationKind = getDestinationKind(plannedRoute);
  const isThere =
    status.position !== null &&
    destination !== null &&
    isAtDestination(status.position, destination);
  const result = useHeadBackPath(walk);
  const shortest = isThere ? null : result;
  const planned = usePlannedRemainder(walk);
  const isPlannedShorter =
    planned && shortest && planned.lengthM < shortest.path.distanceKm * 1000;
  const { choice, selectChoice, confirmChoice } = useHeadBackChoice(
    walk,
    shortest,
    isThere || isPlannedShorter ? 'planned' : 'shortest',
  );

  function describeLength(lengthM: number, isDirect = false): string {
    return t(isDirect ? 'headBack.directLength' : 'headBack.length', {
      distance: joinQuantity(formatDistance(lengthM / 1000)),
      duration: formatDurationText(Math.ceil(lengthM / averageSpeedMps / 60)),
    });
  }

  function describeShortest(): string {
    if (isThere) return t('headBack.alreadyThere');
    if (!status.position) return t('headBack.waitingForPosition');
    if (!shortest) return t('headBack.searching');
    return describeLength(shortest.path.distanceKm * 1000, shortest.isDirect);
  }

  return (
    <View style={styles.screen}>
      <HeadBackMap
        walk={walk}
        shortest={shortest}
        plannedGeometry={planned?.geometry}
        isShortestChosen={choice === 'shortest'}
        controlsTop={controlsTop}
        sheetHeight={sheetHeight}
      />
      <IconButton
        variant='floating'
        icon='chevron-back'
        label={t('common.back')}
        onPress={goBack}
        style={[styles.back, { top: controlsTop }]}
      />
      <MapSheet
        onHeightChange={setSheetHeight}
        footer={
          <ActionButton
            label={t('headBack.go')}
            isDisabled={choice === 'shortest' && !shortest}
            isThrottled
            onPress={confirmChoice}
          />
        }
      >
        <AppText role='heading' variant='sheetTitle'>
          {t('headBack.title')}
        </AppText>
        {shortest?.failure && (
          <Notice
            tone='caution'
            title={t(`headBack.failures.${shortest.failure}`)}
          />
        )}
        <View
          role='radiogroup'
          aria-label={t('headBack.ways')}
          style={styles.choices}
        >
          <ChoiceCard
            icon={destinationKind === 'start' ? 'home' : 'flag'}
            title={t(
              `headBack.${shortest?.isDirect ? 'direct' : 'shortest'}.${destinationKind}`,
            )}
            detail={describeShortest()}
            isSelected={choice === 'shortest'}
            isBusy={!isThere && !shortest}
            isDisabled={isThere}
            onSelect={() => selectChoice('shortest')}
          />
          <ChoiceCard
            icon={plannedRoute?.loop ? 'sync' : 'footsteps'}
            title={t(
              planned
                ? `headBack.planned.${destinationKind}`
                : 'headBack.keepRecording',
            )}
            detail={
              planned
                ? describeLength(planned.lengthM)
                : t('headBack.keepRecordingDetail')
            }
            isSelected={choice === 'planned'}
            onSelect={() => selectChoice('planned')}
          />
        </View>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { position: 'absolute', left: SPACE.x4 },
  choices: { gap: SPACE.x2 },
});
