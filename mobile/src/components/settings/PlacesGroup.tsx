import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from 'components/route/CategoryPicker';
import { usePreferenceEditor } from 'hooks/settings/usePreferenceEditor';
import { SPACE } from 'theme';
import { RowContent } from './RowContent';
import { RowGroup } from './RowGroup';

export function PlacesGroup(): ReactElement {
  const { t } = useTranslation();
  const { preferences, changePreferences } = usePreferenceEditor();

  return (
    <RowGroup title={t('settings.routes')}>
      <View>
        <RowContent
          icon='location'
          title={t('settings.preferredPlaces')}
          detail={t('settings.preferredPlacesDetail')}
        />
        <View style={styles.picker}>
          <CategoryPicker
            columnCount={2}
            categories={preferences.categories}
            onChange={(categories) => changePreferences({ categories })}
          />
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACE.x4, paddingBottom: SPACE.x4 },
});
