import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { SearchResults } from 'components/plan/SearchResults';
import { StartShortcuts } from 'components/plan/StartShortcuts';
import { IconButton } from 'components/ui/IconButton';
import { PageLayout } from 'components/ui/PageLayout';
import { StatusView } from 'components/ui/StatusView';
import { TextField } from 'components/ui/TextField';
import { MAX_SEARCH_QUERY_LENGTH } from 'constants/limits';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppDispatch } from 'hooks/common/useStore';
import { usePlaceSearch } from 'hooks/plan/usePlaceSearch';
import { planOptionsChanged, type ManualStart } from 'store/plan/planSlice';
import { SPACE } from 'theme';

export function StartSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const { text, outcome, setText, retrySearch } = usePlaceSearch();

  function chooseStart(manualStart: ManualStart | null): void {
    dispatch(planOptionsChanged({ manualStart }));
    goBack();
  }

  function renderOutcome(): ReactElement {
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
      default:
        return (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{
              padding: SPACE.x4,
              paddingBottom: insets.bottom + SPACE.x4,
            }}
          >
            {outcome.status === 'found' ? (
              <SearchResults places={outcome.places} onChoose={chooseStart} />
            ) : (
              <StartShortcuts onChoose={chooseStart} />
            )}
          </ScrollView>
        );
    }
  }

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <PageLayout title={t('startSearch.title')} onBack={goBack}>
        <View style={styles.field}>
          <TextField
            autoFocus
            label={t('startSearch.fieldLabel')}
            icon='search'
            value={text}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            autoCorrect={false}
            enterKeyHint='search'
            onChangeText={setText}
            accessory={
              text !== '' && (
                <IconButton
                  icon='close-circle'
                  colour='secondaryText'
                  label={t('startSearch.clear')}
                  onPress={() => setText('')}
                />
              )
            }
          />
        </View>
        {renderOutcome()}
      </PageLayout>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { paddingHorizontal: SPACE.x4 },
});
