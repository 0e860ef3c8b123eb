import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { SPACE } from 'theme';
import { RowGroup } from './RowGroup';

interface Props {
  title?: string;
  sections: readonly { title: string; body: string }[];
}

export function TextSectionGroup({ title, sections }: Props): ReactElement {
  return (
    <RowGroup title={title}>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText role='heading' variant='rowTitle'>
            {section.title}
          </AppText>
          <AppText colour='secondaryText'>{section.body}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.x1, padding: SPACE.x4 },
});
