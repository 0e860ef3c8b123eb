import {
  isRecordingStored,
  isRouteStored,
} from 'database/library/duplicateQueries';
import { convertLine, getLineName, type GpxContent } from 'gpx/convertGpx';
import { GpxError, MAX_GPX_SIZE_BYTES } from 'gpx/gpxError';
import { listImportableLines } from 'gpx/importableLines';
import { parseGpx } from 'gpx/parseGpx';
import { scaleProgress, type ReportProgress } from 'gpx/progress';
import { i18n } from 'i18n';
import type { IncomingFile } from 'services/files/files';
import { saveFavourite, saveRecording } from 'store/library/libraryThunks';
import { selectUser } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import { normaliseLine } from 'utils/userText';
import { getWalkTitle } from 'utils/walk/recordingText';

/** Parsing takes about this fraction of a file's time, and measuring the rest. */
const PARSING_FRACTION = 0.3;

export type ImportStatus =
  'ready' | 'duplicate' | 'imported' | 'limitReached' | 'saveFailed';

/** One walk or route of a file, or the reason why a file or track cannot be imported. */
export type ImportItem = { id: string; title: string } & (
  | { status: ImportStatus; content: GpxContent }
  | { status: 'rejected'; error: GpxError }
);

async function readText(file: IncomingFile): Promise<string> {
  try {
    const sizeBytes = file.getSizeBytes();
    if (sizeBytes > MAX_GPX_SIZE_BYTES) {
      throw new GpxError(
        'tooLarge',
        `the file has ${sizeBytes} bytes; the limit is ${MAX_GPX_SIZE_BYTES}`,
      );
    }
    return await file.readText();
  } catch (error) {
    throw error instanceof GpxError
      ? error
      : new GpxError('unreadable', String(error));
  } finally {
    file.deleteCopy();
  }
}

function isContentStored(content: GpxContent): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const database = await dispatch(openUserDatabase());
    return content.type === 'route'
      ? isRouteStored(database, content.route)
      : isRecordingStored(database, content.recording);
  };
}

/** Reads and measures `file`, and stores nothing. */
export function previewFile(
  file: IncomingFile,
  reportProgress: ReportProgress,
): AppThunk<Promise<ImportItem[]>> {
  return async (dispatch, getState, { services }) => {
    const { generateId, computeSha256, clock } = services;
    const fileTitle = file.name ?? i18n.t('gpxImport.unnamedFile');
    function buildRejection(title: string, error: unknown): ImportItem {
      if (!(error instanceof GpxError)) throw error;
      return { id: generateId(), title, status: 'rejected', error };
    }

    const document = await readText(file)
      .then((text) =>
        parseGpx(text, scaleProgress(reportProgress, 0, PARSING_FRACTION)),
      )
      .catch((error: unknown) => buildRejection(fileTitle, error));
    if ('status' in document) return [document];

    const context = {
      userId: selectUser(getState())?.id ?? '',
      nowMs: clock.getNowMs(),
      defaultRouteName:
        normaliseLine(file.name?.replace(/\.gpx$/i, '') ?? '') ||
        i18n.t('gpxImport.unnamedRoute'),
      generateId,
      computeSha256,
    };
    const lines = listImportableLines(document);
    const reportLineProgress = scaleProgress(
      reportProgress,
      PARSING_FRACTION,
      1,
    );
    const items: ImportItem[] = [];
    for (const [index, line] of lines.entries()) {
      await reportLineProgress(index / lines.length);
      try {
        const content = await convertLine(
          line,
          document,
          context,
          scaleProgress(
            reportLineProgress,
            index / lines.length,
            (index + 1) / lines.length,
          ),
        );
        const status = (await dispatch(isContentStored(content)))
          ? 'duplicate'
          : 'ready';
        const title =
          content.type === 'route'
            ? content.route.name
            : getWalkTitle(content.recording);
        items.push({ id: generateId(), title, status, content });
      } catch (error) {
        const title = getLineName(line, document) || fileTitle;
        items.push(buildRejection(title, error));
      }
    }
    return items;
  };
}

/** Checks for a duplicate again, since one selection may hold the same walk twice. */
export function importContent(
  content: GpxContent,
): AppThunk<Promise<ImportStatus>> {
  return async (dispatch) => {
    if (await dispatch(isContentStored(content))) return 'duplicate';
    if (content.type === 'recording') {
      await dispatch(saveRecording(content.recording));
      return 'imported';
    }
    const result = await dispatch(
      saveFavourite({ route: content.route, name: content.route.name }),
    );
    return result === 'saved' ? 'imported' : 'limitReached';
  };
}
