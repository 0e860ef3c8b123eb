import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouriteStar } from 'components/library/FavouriteStar';
import { GenerationNotice } from 'components/plan/GenerationNotice';
import { ActionButton } from 'components/ui/ActionButton';
import { useStartNavigation } from 'hooks/walk/useStartNavigation';
import { SPACE } from 'theme';
import type { Route } from 'types/domain';
import type { RequestChanges } from 'types/plan';
import { clampDistanceKm } from 'utils/distanceScale';

interface Props {
  route: Route;
  isRegenerating: boolean;
  onRegenerate: (changes?: RequestChanges) => void;
}

export function PreviewActions({
  route,
  isRegenerating,
  onRegenerate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const startNavigation = useStartNavigation();

  return (
    <>
      <GenerationNotice
        requestedKm={clampDistanceKm(route.requestedKm)}
        onRetry={onRegenerate}
      />
      <View style={styles.actions}>
        <FavouriteStar route={route} />
        <ActionButton
          variant='secondary'
          icon='shuffle'
          label={t('routePreview.regenerate')}
          isBusy={isRegenerating}
          onPress={() => onRegenerate()}
          style={styles.action}
        />
        <ActionButton
          icon='navigate'
          label={t('routePreview.start')}
          isDisabled={isRegenerating}
          isThrottled
          onPress={() => startNavigation(route)}
          style={styles.startAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.x2 },
  action: { flexGrow: 1 },
  startAction: { flexGrow: 4 },
});
