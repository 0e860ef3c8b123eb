import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToastArea } from 'components/feedback/toastArea';
import { IconButton } from 'components/ui/IconButton';
import { useGoBack } from 'hooks/common/useGoBack';
import { useGpxExport } from 'hooks/library/useGpxExport';
import { SIZE, SPACE } from 'theme';
import type { Route } from 'types/domain';
import { canReverse } from 'utils/route/reverseRoute';

interface Props {
  route: Route;
  top: number;
  /** Replaces the buttons beside Back. */
  callout: ReactNode;
  onReverse: () => void;
}

/** The buttons that float over the top of the map. */
export function PreviewControls({
  route,
  top,
  callout,
  onReverse,
}: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { exportRoute } = useGpxExport();
  useToastArea({ top: top + SIZE.touchTarget + SPACE.x2 });

  return (
    <View style={[styles.controls, { top }]}>
      <IconButton
        variant='floating'
        icon='chevron-back'
        label={t('common.back')}
        onPress={goBack}
      />
      {callout ?? (
        <View style={styles.routeActions}>
          {canReverse(route) && (
            <IconButton
              variant='floating'
              icon='swap-horizontal'
              label={t('routePreview.reverse')}
              onPress={onReverse}
            />
          )}
          <IconButton
            variant='floating'
            icon='share-outline'
            label={t('routePreview.export')}
            onPress={() => exportRoute(route)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.x2,
    pointerEvents: 'box-none',
  },
  routeActions: { flexDirection: 'row', gap: SPACE.x2 },
});
