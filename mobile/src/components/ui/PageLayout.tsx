import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastArea } from 'components/feedback/toastArea';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { SIZE, SPACE, useStyles, type Palette } from 'theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Adds a back button and makes the title compact. */
  onBack?: () => void;
}

/** A page without a map: a title clear of the status bar, over a body that scrolls itself. */
export function PageLayout({
  title,
  subtitle,
  actions,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const titleTop = insets.top + (useIsLargeText() ? SPACE.side : SPACE.x3);
  // A toast covers only the title.
  useToastArea(
    onBack
      ? { left: SPACE.x1 + SIZE.touchTarget, right: SPACE.x4 }
      : { top: titleTop, left: SPACE.x4, right: SPACE.x4 },
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.header, onBack && styles.compactHeader]}>
        {onBack && (
          <IconButton
            icon='chevron-back'
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <AppText role='heading' variant={onBack ? 'sheetTitle' : 'pageTitle'}>
            {title}
          </AppText>
          {subtitle}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {children}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACE.side,
      paddingTop: SPACE.x4,
      paddingBottom: SPACE.x3,
    },
    compactHeader: { paddingLeft: SPACE.x1, paddingTop: SPACE.x2 },
    actions: {
      flexDirection: 'row',
      alignSelf: 'flex-start',
      marginRight: -SPACE.x2,
    },
    titles: { flex: 1, gap: 2 },
  });
