import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  SPACE,
  usePalette,
  type ColourRole,
} from 'theme';
import type { BannerContent } from './bannerContent';

const TONES: Record<
  BannerContent['tone'],
  { fill: ColourRole; colour: ColourRole }
> = {
  guiding: { fill: 'action', colour: 'onAction' },
  alert: { fill: 'destructive', colour: 'onAction' },
  idle: { fill: 'card', colour: 'text' },
};

/** The next turn, or what keeps Wend from giving one, with the mute button. */
export function GuidanceBanner({
  tone,
  icon,
  rotationDegrees = 0,
  title,
  detail,
  footnote,
}: BannerContent): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { speech } = useServices();
  const { voiceCuesEnabled } = useAppSelector(selectPreferences);
  const { fill, colour } = TONES[tone];
  useAnnouncement(detail);

  function toggleVoiceCues(): void {
    if (voiceCuesEnabled) void speech.stopSpeaking();
    void dispatch(updatePreferences({ voiceCuesEnabled: !voiceCuesEnabled }));
  }

  return (
    <View style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.row}>
        <View style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}>
          <Icon name={icon} size={36} colour={colour} />
        </View>
        <View accessible role='heading' style={styles.text}>
          <AppText variant='figureSmall' colour={colour} style={styles.title}>
            {title}
          </AppText>
          <AppText
            colour={colour}
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
          >
            {detail}
          </AppText>
        </View>
        <IconButton
          icon={voiceCuesEnabled ? 'volume-medium' : 'volume-mute'}
          colour={colour}
          label={t(voiceCuesEnabled ? 'guidance.mute' : 'guidance.unmute')}
          onPress={toggleVoiceCues}
        />
      </View>
      {footnote && (
        <View style={styles.footnote}>
          <AppText
            variant='detailBold'
            colour={colour}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {footnote}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...FLOATING_SHADOW, borderRadius: CORNER.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.x3,
    paddingLeft: SPACE.side,
    paddingRight: SPACE.x2,
  },
  footnote: {
    paddingVertical: SPACE.x2,
    paddingHorizontal: SPACE.side,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
    backgroundColor: 'rgba(0, 0, 0, 0.12)',
  },
  text: { flex: 1, marginLeft: SPACE.x4 },
  title: { fontSize: 26, lineHeight: 34 },
});
