import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { SearchOutcomeView } from 'components/plan/SearchOutcomeView';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { PageLayout } from 'components/ui/PageLayout';
import { SegmentSwitch } from 'components/ui/SegmentSwitch';
import { TextField } from 'components/ui/TextField';
import { MAX_SEARCH_QUERY_LENGTH, MAX_STOP_COUNT } from 'constants/limits';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppSelector } from 'hooks/common/useStore';
import { usePlaceSearch } from 'hooks/plan/usePlaceSearch';
import { selectCanAddStop } from 'store/plan/itinerarySlice';
import { SPACE } from 'theme';
import type { StackParams } from 'types/navigation';
import type { PlaceRole } from 'types/plan';

/** Finds the start, a stop or the end. */
export function StartSearchScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'StartSearch'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const search = usePlaceSearch();
  const canAddStop = useAppSelector(selectCanAddStop);
  const placeRole = route.params?.placeRole ?? 'start';
  const isStart = placeRole === 'start';

  function renderRoleChoice(): ReactElement {
    if (placeRole === 'end' && !canAddStop) {
      return (
        <AppText variant='detail' colour='secondaryText'>
          {t('startSearch.stopLimit', { maxCount: MAX_STOP_COUNT })}
        </AppText>
      );
    }
    return (
      <SegmentSwitch<PlaceRole>
        label={t('startSearch.role')}
        segments={[
          { value: 'stop', label: t('startSearch.stopRole'), icon: 'location' },
          { value: 'end', label: t('startSearch.endRole'), icon: 'flag' },
        ]}
        value={placeRole}
        onChange={(value) => navigation.setParams({ placeRole: value })}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <PageLayout
        title={t(isStart ? 'startSearch.title' : 'home.addPlace')}
        onBack={goBack}
      >
        <View style={styles.form}>
          {!isStart && renderRoleChoice()}
          <TextField
            autoFocus
            label={t('startSearch.fieldLabel')}
            icon='search'
            value={search.text}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            autoCorrect={false}
            enterKeyHint='search'
            onChangeText={search.setText}
            accessory={
              search.text !== '' && (
                <IconButton
                  icon='close-circle'
                  colour='secondaryText'
                  label={t('startSearch.clear')}
                  onPress={() => search.setText('')}
                />
              )
            }
          />
        </View>
        <SearchOutcomeView search={search} placeRole={placeRole} />
      </PageLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { gap: SPACE.x3, paddingHorizontal: SPACE.x4 },
});
