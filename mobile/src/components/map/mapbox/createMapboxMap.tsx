import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

import type { MapViewProps } from 'types/map';
import { MapboxMap } from './MapboxMap';

/** Mounting a Mapbox view before its token is set crashes Android, so the map waits for that. */
export function createMapboxMap(
  accessToken: string | undefined,
): ComponentType<MapViewProps> {
  if (!accessToken) return UnavailableMap;

  // Deferred until a map is shown, since a background start needs no Mapbox SDK.
  let configuration: Promise<void> | undefined;
  const configureOnce = (): Promise<void> =>
    (configuration ??= setAccessToken(accessToken).then(() =>
      setTelemetryEnabled(false),
    ));

  return function ConfiguredMapboxMap(
    props: MapViewProps,
  ): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      void configureOnce().then(() => setIsConfigured(true));
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}

/** Only a development build can lack the token. */
function UnavailableMap({ onTileAvailabilityChange }: MapViewProps): null {
  useEffect(() => {
    onTileAvailabilityChange?.(false);
  }, [onTileAvailabilityChange]);

  return null;
}
