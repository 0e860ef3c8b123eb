import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineReadyLabel } from 'components/offline/OfflineReadyLabel';
import { AppText } from 'components/ui/AppText';
import { MapSheet } from 'components/ui/MapSheet';
import { useFormat } from 'hooks/common/useFormat';
import type { PreviewedRoute } from 'hooks/plan/usePreviewedRoute';
import { useDeparture } from 'hooks/route/useDeparture';
import { useRoutePlaces } from 'hooks/route/useRoutePlaces';
import { useRouteSelection } from 'hooks/route/useRouteSelection';
import { SPACE } from 'theme';
import { getProfile } from 'utils/route/elevation';
import { groupWarnings } from 'utils/route/warningGroups';
import { CategoryNotice } from './CategoryNotice';
import { ElevationSlider } from './ElevationSlider';
import { HighlightList } from './HighlightList';
import { PlaceCallout } from './PlaceCallout';
import { PreviewActions } from './PreviewActions';
import { PreviewControls } from './PreviewControls';
import { PreviewMap } from './PreviewMap';
import { RouteMetrics } from './RouteMetrics';
import { RoutePager } from './RoutePager';
import { RouteTags } from './RouteTags';
import { WarningList } from './WarningList';
import { WayBreakdown } from './WayBreakdown';
import { WaypointGroups } from './WaypointGroups';

const MAX_RESTING_SHEET_FRACTION = 0.52;
/** The expanded sheet leaves this part of the screen to the map, which shows what the list selects. */
const MIN_MAP_FRACTION = 0.31;

export function RoutePreview({
  route,
  pages,
  isFromFavourite,
  isReversed,
  isRegenerating,
  toggleDirection,
  regenerate,
}: PreviewedRoute): ReactElement {
  const { units } = useFormat();
  const { height } = useWindowDimensions();
  const controlsTop = useSafeAreaInsets().top + SPACE.x2;
  const [sheetHeight, setSheetHeight] = useState(0);
  const [rowPressCount, setRowPressCount] = useState(0);
  const routeKey = `${route.id}:${isReversed}`;
  const selection = useRouteSelection(routeKey);
  const departure = useDeparture(route);
  const places = useRoutePlaces(route);
  const warnings = groupWarnings(route, departure, units);
  const profile = getProfile(route);
  const selectedPlace = places.find(({ id }) => id === selection.placeId);
  const shownWarning = warnings.find(({ id }) => id === selection.warningId);

  function toggleRow(type: 'place' | 'warning', id: string): void {
    selection.toggleItem(type, id);
    setRowPressCount((count) => count + 1);
  }

  return (
    <View style={styles.screen}>
      <PreviewMap
        route={route}
        pages={pages}
        places={places}
        selection={selection}
        warningStretches={shownWarning?.stretches}
        cameraKey={`${routeKey}:${rowPressCount}`}
        controlsTop={controlsTop}
        sheetHeight={sheetHeight}
      />
      <PreviewControls
        route={route}
        top={controlsTop}
        callout={
          selectedPlace && (
            <PlaceCallout
              place={selectedPlace}
              nowMs={departure.departureMs}
              onClose={() => selection.toggleItem('place', selectedPlace.id)}
            />
          )
        }
        onReverse={toggleDirection}
      />
      <MapSheet
        maxRestingFraction={MAX_RESTING_SHEET_FRACTION}
        topClearance={height * MIN_MAP_FRACTION}
        reportsExpandedHeight
        onHeightChange={setSheetHeight}
        trailingContent={
          <>
            <HighlightList route={route} />
            <WayBreakdown route={route} />
          </>
        }
        footer={
          <PreviewActions
            route={route}
            isRegenerating={isRegenerating}
            onRegenerate={regenerate}
          />
        }
      >
        <View style={styles.header}>
          <AppText
            role='heading'
            variant='sheetTitle'
            numberOfLines={2}
            style={styles.title}
          >
            {route.name}
          </AppText>
          {pages.routes.length > 1 && <RoutePager {...pages} />}
        </View>
        <RouteMetrics route={route} isFromFavourite={isFromFavourite} />
        <OfflineReadyLabel routeId={route.id} />
        <RouteTags route={route} isReversed={isReversed} />
        {profile && (
          <ElevationSlider
            route={route}
            profile={profile}
            offsetM={selection.profileOffsetM}
            onChange={selection.selectProfileOffset}
          />
        )}
        <WarningList
          warnings={warnings}
          shownId={selection.warningId}
          onToggle={(id) => toggleRow('warning', id)}
        />
        <CategoryNotice route={route} />
        <WaypointGroups
          places={places}
          departure={departure}
          selectedId={selection.placeId}
          onToggle={(id) => toggleRow('place', id)}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
});
