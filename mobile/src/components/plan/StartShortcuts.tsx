import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { useCoveredAreas } from 'hooks/plan/useCoveredAreas';
import { useCurrentLocation } from 'hooks/plan/useCurrentLocation';
import type { ManualStart } from 'store/plan/planSlice';
import { SPACE } from 'theme';
import { LocationRefusalDialog } from './LocationRefusalDialog';
import { StartOptionList } from './StartOptionList';
import { StartOptionRow } from './StartOptionRow';

interface Props {
  /** Receives null for the device's position. */
  onChoose: (start: ManualStart | null) => void;
}

/** The start points on offer before anything is typed. */
export function StartShortcuts({ onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const regions = useCoveredAreas();
  const currentLocation = useCurrentLocation();

  async function chooseCurrentLocation(): Promise<void> {
    if (await currentLocation.chooseCurrentLocation()) onChoose(null);
  }

  return (
    <>
      <StartOptionList>
        <StartOptionRow
          icon='locate'
          colour='trace'
          name={t('home.currentLocation')}
          detail={t('startSearch.currentLocationDetail')}
          onPress={chooseCurrentLocation}
        />
      </StartOptionList>
      {regions.length > 0 && (
        <>
          <AppText
            role='heading'
            variant='detailBold'
            colour='secondaryText'
            style={styles.caption}
          >
            {t('startSearch.coveredAreas')}
          </AppText>
          <StartOptionList>
            {regions.map(({ id, name, centre }) => (
              <StartOptionRow
                key={id}
                icon='map'
                name={name}
                detail={t('startSearch.areaDetail')}
                onPress={() => onChoose({ ...centre, name })}
              />
            ))}
          </StartOptionList>
        </>
      )}
      <AppText variant='detail' colour='secondaryText' style={styles.caption}>
        {t('startSearch.pinHint')}
      </AppText>
      <LocationRefusalDialog choice={currentLocation} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    marginTop: SPACE.side,
    marginBottom: SPACE.x2,
    marginHorizontal: SPACE.x1,
  },
});
