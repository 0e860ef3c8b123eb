import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi, type MapShape } from 'api/generatedApi';
import {
  findBackdrop,
  listOwnerPoints,
  writeBackdrop,
} from 'database/history/backdropRepository';
import { selectIsOnline } from 'store/device/deviceSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import type { Backdrop, BackdropLayer, BackdropOwner } from 'types/history';
import { computeDistanceM } from 'utils/geo';
import { unpackLine } from 'utils/packedLine';
import {
  buildFramePath,
  computeFrame,
  computeViewBounds,
  THUMBNAIL_VIEW,
  type OutlineFrame,
  type ViewSize,
} from 'utils/routeOutline';

/** The server rejects a larger rectangle. */
const MAX_DIAGONAL_M = 60_000;
const LAYERS: BackdropLayer[] = ['park', 'wood', 'water', 'waterway', 'street'];

/** Resolves to null if none is stored and the server cannot be reached. */
type BackdropThunk = AppThunk<Promise<Backdrop | null>>;

function convertShapes(shapes: MapShape[], frame: OutlineFrame): Backdrop {
  return LAYERS.map((layer) => {
    const lines = shapes
      .filter(({ kind }) => kind === layer)
      .flatMap(({ parts }) => parts.map(unpackLine));
    return { layer, path: buildFramePath(lines, frame) };
  }).filter(({ path }) => path !== '');
}

/** Reads the stored backdrop of a picture, or fetches and stores it. */
export function loadBackdrop(
  owner: BackdropOwner,
  frame: OutlineFrame,
  view: ViewSize,
): BackdropThunk {
  return async (dispatch, getState) => {
    const bounds = computeViewBounds(frame, view);
    const diagonalM = computeDistanceM(
      { lat: bounds.south, lon: bounds.west },
      { lat: bounds.north, lon: bounds.east },
    );
    if (diagonalM > MAX_DIAGONAL_M) return null;
    const database = await dispatch(openUserDatabase());
    const storedBackdrop = await findBackdrop(database, owner, bounds);
    if (storedBackdrop || !selectIsOnline(getState())) return storedBackdrop;

    const { data } = await dispatch(
      wendApi.endpoints.buildBackdrop.initiate(bounds, UNTRACKED_MUTATION),
    );
    if (!data) return null;
    const backdrop = convertShapes(data.shapes, frame);
    await writeBackdrop(database, owner, bounds, backdrop);
    return backdrop;
  };
}

export function loadThumbnailBackdrop(owner: BackdropOwner): BackdropThunk {
  return async (dispatch) => {
    const database = await dispatch(openUserDatabase());
    const points = await listOwnerPoints(database, owner);
    if (points.length === 0) return null;
    return dispatch(loadBackdrop(owner, computeFrame(points), THUMBNAIL_VIEW));
  };
}
