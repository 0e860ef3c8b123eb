import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetLayout } from 'components/map/MapSheetLayout';
import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { Notice } from 'components/ui/Notice';
import { useAppDispatch } from 'hooks/common/useStore';
import { useAllWalksMap } from 'hooks/history/useAllWalksMap';
import { useStreetSummary } from 'hooks/history/useStreetSummary';
import { itineraryCleared } from 'store/plan/itinerarySlice';
import { planOptionsChanged, shortcutOpened } from 'store/plan/planSlice';
import type { Coordinate } from 'types/geo';

export function EverywhereScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { mapProps, nextArea, fitNextArea, hasFailed, reloadWalks } =
    useAllWalksMap();
  const { text, missingTraceCount } = useStreetSummary();
  const [start, setStart] = useState<Coordinate>();

  /** Home generates, since it shows the options that apply and every failure. */
  function generateWalk(): void {
    if (start) {
      const manualStart = { ...start, name: t('home.droppedPin') };
      dispatch(itineraryCleared());
      dispatch(planOptionsChanged({ manualStart }));
    }
    dispatch(shortcutOpened());
  }

  return (
    <MapSheetLayout
      mapProps={{
        ...mapProps,
        markers: start && [
          {
            ...start,
            id: 'start',
            kind: 'start',
            label: t('everywhere.start'),
          },
        ],
        onLongPress: setStart,
      }}
      corner={
        nextArea && (
          <IconButton
            variant='floating'
            icon={nextArea === 'all' ? 'earth-outline' : 'scan-outline'}
            label={t(
              nextArea === 'all'
                ? 'everywhere.showAll'
                : 'everywhere.showMainArea',
            )}
            onPress={fitNextArea}
          />
        )
      }
      footer={
        <ActionButton
          icon='sparkles'
          label={t(
            start ? 'everywhere.generateFromPin' : 'everywhere.generate',
          )}
          isThrottled
          onPress={generateWalk}
        />
      }
    >
      <View>
        <AppText role='heading' variant='sheetTitle'>
          {t('everywhere.title')}
        </AppText>
        <AppText variant='rowTitle' colour='trace'>
          {text}
        </AppText>
      </View>
      {hasFailed && (
        <Notice
          tone='error'
          title={t('library.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: reloadWalks }}
        />
      )}
      {missingTraceCount > 0 && (
        <Notice
          tone='info'
          icon='cloud-download-outline'
          title={t('everywhere.missing', { count: missingTraceCount })}
          detail={t('everywhere.missingDetail')}
        />
      )}
      <AppText variant='detail' colour='secondaryText'>
        {t(start ? 'everywhere.chosenHint' : 'everywhere.hint')}
      </AppText>
    </MapSheetLayout>
  );
}
