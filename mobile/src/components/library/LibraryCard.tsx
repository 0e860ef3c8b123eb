import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Touchable } from 'components/ui/Touchable';
import type { OpenRowProps } from 'hooks/library/useOpenRow';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { CORNER, SPACE, useStyles, type ColourRole, type Palette } from 'theme';
import type { GlyphName } from 'types/common';
import type { BackupStatus } from 'types/library';
import { SwipeRow, type RowAction } from './SwipeRow';

export interface CardTag {
  label: string;
  icon: GlyphName;
  colour: ColourRole;
}

interface Props extends OpenRowProps {
  thumbnail: ReactNode;
  title: string;
  detail: string;
  tags: CardTag[];
  backupStatus: BackupStatus;
  actions: RowAction[];
  onPress(): void;
}

/** A favourite or a recording in its list. */
export function LibraryCard({
  thumbnail,
  title,
  detail,
  tags,
  backupStatus,
  actions,
  onPress,
  ...openRowProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const isBackedUp = backupStatus === 'backedUp';
  const backupTag: CardTag = {
    label: t('library.notBackedUp'),
    icon: 'cloud-offline-outline',
    colour: 'caution',
  };
  const allTags = isBackedUp ? tags : [...tags, backupTag];
  // An upload is often pending for a moment only, and a new tag would shift the rows.
  const visibleTags = backupStatus === 'pending' ? tags : allTags;

  return (
    <SwipeRow actions={actions} {...openRowProps}>
      <View style={styles.card}>
        <Touchable
          aria-label={[title, detail, ...allTags.map((tag) => tag.label)].join(
            ', ',
          )}
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ label }) => label === nativeEvent.actionName)
              ?.onPress()
          }
          // Releasing a swipe is not a tap, and a tap on an open row only closes it.
          onPress={openRowProps.isOpen ? undefined : onPress}
          style={[styles.body, isLargeText && styles.stackedBody]}
        >
          <View style={isLargeText && styles.stackedThumbnail}>
            {thumbnail}
            {!isBackedUp && (
              <View style={styles.badge}>
                <Icon name='cloud-offline-outline' size={14} colour='caution' />
              </View>
            )}
          </View>
          <View style={[styles.texts, !isLargeText && styles.fill]}>
            <AppText variant='button' numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant='detail' colour='secondaryText'>
              {detail}
            </AppText>
            <View style={styles.tags}>
              {visibleTags.map(({ label, icon, colour }) => (
                <View key={label} style={styles.tag}>
                  <Icon name={icon} size={13} colour={colour} />
                  <AppText
                    variant='footnoteBold'
                    colour={colour}
                    numberOfLines={2}
                    style={styles.tagLabel}
                  >
                    {label}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon='ellipsis-vertical'
          colour='secondaryText'
          label={t('library.options', { name: title })}
          onPress={() => openRowProps.onOpenChange(!openRowProps.isOpen)}
        />
      </View>
    </SwipeRow>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      padding: SPACE.x3,
      paddingRight: 0,
    },
    stackedBody: { flexDirection: 'column', alignItems: 'stretch' },
    stackedThumbnail: { alignSelf: 'flex-start' },
    badge: {
      position: 'absolute',
      right: -SPACE.x1,
      bottom: -SPACE.x1,
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.round,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.cautionFill,
    },
    texts: { gap: 2 },
    fill: { flex: 1 },
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: SPACE.x3,
      rowGap: 2,
    },
    tag: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: SPACE.x1,
    },
    tagLabel: { flexShrink: 1 },
  });
