import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'components/ui/IconButton';
import { TextField } from 'components/ui/TextField';
import { MAX_SEARCH_QUERY_LENGTH } from 'constants/limits';
import type { ListSearch } from 'hooks/library/useListSearch';
import { SPACE } from 'theme';

interface Props {
  label: string;
  search: ListSearch;
}

export function SearchBar({ label, search }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <TextField
        autoFocus
        autoCapitalize='none'
        autoCorrect={false}
        icon='search'
        label={label}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        returnKeyType='search'
        value={search.inputText ?? ''}
        onChangeText={search.setInputText}
        accessory={
          <IconButton
            icon='close'
            colour='secondaryText'
            label={t('library.closeSearch')}
            onPress={() => search.setInputText(null)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SPACE.x4, marginBottom: SPACE.x2 },
});
