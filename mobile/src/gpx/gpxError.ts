export const MAX_GPX_SIZE_BYTES = 30_000_000;
/** The server's limit for one recording or route. */
export const MAX_GPX_POINT_COUNT = 150_000;
/** The longest line that the server can give directions for. */
export const MAX_GPX_ROUTE_KM = 200;

export type GpxErrorCode =
  | 'unreadable'
  | 'tooLarge'
  | 'emptyFile'
  | 'notUtf8'
  | 'notGpx'
  | 'malformed'
  | 'hasEntities'
  | 'invalidCoordinate'
  | 'invalidTime'
  | 'noLines'
  | 'tooManyPoints'
  | 'tooShort'
  | 'tooLong'
  | 'onlyRide';

/** A file, or one track of it, that cannot be imported. */
export class GpxError extends Error {
  constructor(
    readonly code: GpxErrorCode,
    message: string,
    readonly lineNumber?: number,
  ) {
    super(
      lineNumber === undefined ? message : `line ${lineNumber}: ${message}`,
    );
  }
}
