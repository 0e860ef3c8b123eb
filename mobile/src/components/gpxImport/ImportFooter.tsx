import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { ProgressBar } from 'components/walk/ProgressBar';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useGoBack } from 'hooks/common/useGoBack';
import { isImportable, type ImportQueue } from 'hooks/gpxImport/useImportQueue';
import { SIZE, SPACE } from 'theme';

interface Props {
  queue: ImportQueue;
  onPickFiles(): void;
}

export function ImportFooter({
  queue: { items, progress, importItems },
  onPickFiles,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.x3);
  const count = items.filter(isImportable).length;

  if (progress) {
    const label = t(`gpxImport.${progress.step}`, {
      position: progress.position,
      total: progress.count,
    });
    return (
      <View style={[styles.footer, { paddingBottom }]}>
        <View style={styles.progress}>
          <AppText variant='rowTitle'>{label}</AppText>
          <ProgressBar label={label} fraction={progress.fraction} />
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {items.some(({ status }) => status === 'limitReached') && (
        <ActionButton
          variant='link'
          label={t('gpxImport.seePlans')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <View style={styles.buttons}>
        <IconButton
          variant='filled'
          icon='add'
          label={t('gpxImport.chooseMore')}
          onPress={onPickFiles}
        />
        <ActionButton
          isThrottled
          label={
            count > 0
              ? t('gpxImport.importItems', { count })
              : t('gpxImport.done')
          }
          onPress={count > 0 ? importItems : goBack}
          style={styles.mainButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.side, paddingTop: SPACE.x2 },
  progress: { minHeight: SIZE.button, justifyContent: 'center', gap: SPACE.x2 },
  buttons: { flexDirection: 'row', gap: SPACE.x2 },
  mainButton: { flex: 1 },
});
