import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  SPACE,
  usePalette,
} from 'theme';

interface Props {
  /** While the walker is heading back, the button leads to the same choice again. */
  isHeadingBack?: boolean;
  /** Fills the button, for a walker who has turned around. */
  isSuggested?: boolean;
  /** Sits in a row of action buttons, not on the map. */
  isInFooter?: boolean;
}

export function HeadBackButton({
  isHeadingBack = false,
  isSuggested = false,
  isInFooter = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const label = t(isHeadingBack ? 'headBack.change' : 'headBack.title');
  const colour = isSuggested ? 'onAction' : 'text';
  const openHeadBack = (): void => navigation.navigate('HeadBack');

  if (isInFooter) {
    return (
      <ActionButton
        variant='secondary'
        label={label}
        isThrottled
        onPress={openHeadBack}
      />
    );
  }
  return (
    <Touchable
      aria-label={label}
      isThrottled
      onPress={openHeadBack}
      style={[
        styles.button,
        { backgroundColor: isSuggested ? palette.action : palette.card },
      ]}
    >
      <Icon
        name={isHeadingBack ? 'swap-horizontal' : 'home'}
        size={18}
        colour={colour}
      />
      <AppText
        variant='rowTitle'
        colour={colour}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x4,
    borderRadius: CORNER.round,
  },
});
