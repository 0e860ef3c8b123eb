import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { AppText } from 'components/ui/AppText';
import { Notice } from 'components/ui/Notice';
import { StatusView } from 'components/ui/StatusView';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppDispatch } from 'hooks/common/useStore';
import type { PlaceSearch } from 'hooks/plan/usePlaceSearch';
import { choosePlace } from 'store/plan/planThunks';
import { recentPlaceAdded } from 'store/plan/recentPlacesSlice';
import { SPACE } from 'theme';
import type { ChosenPlace, PlaceRole, RecentPlace } from 'types/plan';
import { describePlace } from 'utils/placeText';
import { CoveredAreaList } from './CoveredAreaList';
import { CurrentLocationRow } from './CurrentLocationRow';
import { PlaceList } from './PlaceList';
import { RecentPlaces } from './RecentPlaces';

interface Props {
  search: PlaceSearch;
  /** What a chosen place becomes. */
  placeRole: PlaceRole;
}

/** The body of the search screen. A choice returns to the previous screen. */
export function SearchOutcomeView({
  search: { outcome, retrySearch },
  placeRole,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isStart = placeRole === 'start';

  function chooseAndReturn(place: ChosenPlace): void {
    dispatch(choosePlace(placeRole, place));
    goBack();
  }

  function chooseResult(place: RecentPlace): void {
    const { name, lat, lon } = place;
    dispatch(recentPlaceAdded(place));
    chooseAndReturn({ name, lat, lon, detail: describePlace(place) });
  }

  switch (outcome.status) {
    case 'loading':
      return <StatusView isLoading title={t('startSearch.searching')} />;
    case 'noResults':
      return (
        <StatusView
          illustration={<SpotIllustration subject='search' />}
          title={t('startSearch.noResults', { query: outcome.query })}
          detail={t('startSearch.noResultsDetail')}
        />
      );
    case 'failed':
      return (
        <StatusView
          illustration={<SpotIllustration subject='error' />}
          title={outcome.message}
          detail={t('startSearch.offlineDetail')}
          action={{ label: t('common.tryAgain'), onPress: retrySearch }}
        />
      );
    case 'found':
      return (
        <ScrollingBody>
          {outcome.uncoveredCity && (
            <Notice
              tone='caution'
              icon='map'
              title={t('startSearch.uncoveredCity', {
                city: outcome.uncoveredCity,
              })}
            />
          )}
          {outcome.places.length > 0 && (
            <PlaceList places={outcome.places} onChoose={chooseResult} />
          )}
          {outcome.uncoveredCity && isStart && (
            <CoveredAreaList onChoose={chooseAndReturn} />
          )}
        </ScrollingBody>
      );
    case 'empty':
      return (
        <ScrollingBody>
          {isStart && <CurrentLocationRow onChosen={goBack} />}
          <RecentPlaces onChoose={chooseResult} />
          {isStart && <CoveredAreaList onChoose={chooseAndReturn} />}
          <AppText variant='detail' colour='secondaryText' style={styles.hint}>
            {t('startSearch.hint')}
          </AppText>
        </ScrollingBody>
      );
  }
}

function ScrollingBody({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[
        styles.body,
        { paddingBottom: insets.bottom + SPACE.x4 },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.x3, padding: SPACE.x4 },
  hint: { marginHorizontal: SPACE.x1 },
});
