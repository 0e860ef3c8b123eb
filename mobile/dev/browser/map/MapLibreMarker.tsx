import { Marker, type Map as LibreMap } from 'maplibre-gl';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';

import type { Coordinate } from 'types/geo';

interface Props extends PropsWithChildren {
  map: LibreMap;
  coordinate: Coordinate;
  isInteractive?: boolean;
}

export function MapLibreMarker({
  map,
  coordinate: { lat, lon },
  isInteractive = false,
  children,
}: Props): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lon, lat]).addTo(map);
    // MapLibre labels the element as a button; the children carry their own label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty(
      'pointer-events',
      isInteractive ? 'auto' : 'none',
    );
    return () => {
      marker.remove();
    };
  }, [element, map, lat, lon, isInteractive]);

  return createPortal(children, element);
}
