import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { useAppDispatch } from 'hooks/common/useStore';
import { useCoveredAreas } from 'hooks/plan/useCoveredAreas';
import { planOptionsChanged } from 'store/plan/planSlice';
import { SIZE, SPACE } from 'theme';

export function CoveredAreaButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const regions = useCoveredAreas();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {regions.map(({ id, name, centre }) => (
        <ActionButton
          key={id}
          variant='secondary'
          icon='map-outline'
          label={name}
          onPress={() =>
            dispatch(planOptionsChanged({ manualStart: { ...centre, name } }))
          }
          style={styles.button}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.x2 },
  button: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.x4 },
});
