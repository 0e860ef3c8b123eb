import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { ImportCard } from 'components/gpxImport/ImportCard';
import { ImportFooter } from 'components/gpxImport/ImportFooter';
import { ImportMap } from 'components/gpxImport/ImportMap';
import { Notice } from 'components/ui/Notice';
import { PageLayout } from 'components/ui/PageLayout';
import { StatusView } from 'components/ui/StatusView';
import {
  MAX_GPX_POINT_COUNT,
  MAX_GPX_ROUTE_KM,
  MAX_GPX_SIZE_BYTES,
} from 'gpx/gpxError';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useFormat } from 'hooks/common/useFormat';
import { useGoBack } from 'hooks/common/useGoBack';
import { useImportQueue } from 'hooks/gpxImport/useImportQueue';
import { useServices } from 'services/servicesContext';
import type { ImportItem } from 'store/gpxImport/importThunks';
import { SPACE } from 'theme';
import type { StackParams } from 'types/navigation';
import { showToast } from 'utils/toast';

export function ImportScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'Import'>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatDistanceLimit } = useFormat();
  const goBack = useGoBack();
  const queue = useImportQueue();
  const { runExclusive } = useExclusiveAction();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const drawableItems = queue.items.filter(
    (item) => item.status !== 'rejected',
  );
  const selectedItem =
    drawableItems.find(({ id }) => id === chosenId) ?? drawableItems.at(0);

  const addOpenedFile = useEffectEvent((uri: string) =>
    queue.addFiles([files.openFile(uri)]),
  );
  useEffect(() => {
    if (params) addOpenedFile(params.fileUri);
  }, [params]);

  function pickFiles(): void {
    runExclusive(async () => queue.addFiles(await files.pickFiles())).catch(
      () => showToast('error', t('gpxImport.readFailed')),
    );
  }

  function renderItem({ item }: { item: ImportItem }): ReactElement {
    const onRemove =
      queue.progress || item.status === 'imported'
        ? undefined
        : () => queue.removeItem(item.id);
    if (item.status === 'rejected') {
      const detail = t(`gpxImport.errors.${item.error.code}`, {
        line: item.error.lineNumber ?? 1,
        maxMegabytes: MAX_GPX_SIZE_BYTES / 1e6,
        maxPointCount: MAX_GPX_POINT_COUNT,
        maxDistance: formatDistanceLimit(MAX_GPX_ROUTE_KM),
      });
      return (
        <Notice
          tone='error'
          title={item.title}
          detail={detail}
          onDismiss={onRemove}
        />
      );
    }
    return (
      <ImportCard
        title={item.title}
        content={item.content}
        status={item.status}
        isSelected={drawableItems.length > 1 && item === selectedItem}
        onSelect={() => setChosenId(item.id)}
        onRemove={onRemove}
      />
    );
  }

  return (
    <PageLayout title={t('gpxImport.title')} onBack={goBack}>
      {queue.items.length === 0 && !queue.progress ? (
        <StatusView
          illustration={<SpotIllustration subject='recordings' />}
          title={t('gpxImport.introTitle')}
          detail={t('gpxImport.introDetail')}
          action={{ label: t('gpxImport.choose'), onPress: pickFiles }}
        />
      ) : (
        <>
          {selectedItem && <ImportMap content={selectedItem.content} />}
          <FlatList
            data={queue.items}
            renderItem={renderItem}
            contentContainerStyle={styles.list}
          />
          <ImportFooter queue={queue} onPickFiles={pickFiles} />
        </>
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACE.x2,
    paddingHorizontal: SPACE.side,
    paddingBottom: SPACE.x2,
  },
});
