import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageLayout } from 'components/ui/PageLayout';
import { useGoBack } from 'hooks/common/useGoBack';
import { SPACE } from 'theme';

/** A scrolling page with a back button and no tab bar. */
export function DetailPage({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <PageLayout title={title} onBack={goBack}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, SPACE.side) },
        ]}
      >
        {children}
      </ScrollView>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.side, paddingHorizontal: SPACE.side },
});
