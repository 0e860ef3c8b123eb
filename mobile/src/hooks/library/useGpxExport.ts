import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useServices } from 'services/servicesContext';
import type { Route } from 'types/domain';
import {
  buildRecordingGpx,
  buildRouteGpx,
  type GpxRecording,
} from 'gpx/buildGpx';
import { buildGpxFileName } from 'gpx/gpxFileName';
import { showToast } from 'utils/toast';

const GPX_MIME_TYPE = 'application/gpx+xml';

interface GpxExport {
  exportRoute(route: Route): Promise<void>;
  exportRecording(recording: GpxRecording, name: string): Promise<void>;
}

export function useGpxExport(): GpxExport {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { runExclusive } = useExclusiveAction();

  function shareGpx(title: string, content: string): Promise<void> {
    return runExclusive(() =>
      sharing.shareFile({
        fileName: buildGpxFileName(title),
        content,
        mimeType: GPX_MIME_TYPE,
      }),
    ).catch(() => showToast('error', t('library.exportFailed')));
  }

  return {
    exportRoute: (route) => shareGpx(route.name, buildRouteGpx(route)),
    exportRecording: (recording, name) =>
      shareGpx(
        `${dayjs(recording.startedAt).format('YYYY-MM-DD')} ${name}`,
        buildRecordingGpx(recording, name),
      ),
  };
}
