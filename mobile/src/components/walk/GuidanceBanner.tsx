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
import type { GlyphName } from 'types/common';
import type { BannerContent } from './bannerContent';
import { TurnArrow } from './TurnArrow';

const ICON_SIZE = 36;

const TONES: Record<
  BannerContent['tone'],
  { fill: ColourRole; colour: ColourRole }
> = {
  guiding: { fill: 'action', colour: 'onAction' },
  alert: { fill: 'destructive', colour: 'onAction' },
  idle: { fill: 'card', colour: 'text' },
};

interface StripLineProps {
  icon?: GlyphName;
  text: string;
  colour: ColourRole;
}

function StripLine({ icon, text, colour }: StripLineProps): ReactElement {
  return (
    <View style={styles.stripLine}>
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <AppText
        variant='detailBold'
        colour={colour}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.stripText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The next turn, or what keeps Wend from giving one, with the mute button. */
export function GuidanceBanner({
  tone,
  icon,
  title,
  detail,
  footnote,
  warnings = [],
}: BannerContent): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { speech } = useServices();
  const { voiceCuesEnabled } = useAppSelector(selectPreferences);
  const { fill, colour } = TONES[tone];
  useAnnouncement([detail, footnote, ...warnings].filter(Boolean).join('. '));

  function toggleVoiceCues(): void {
    if (voiceCuesEnabled) void speech.stopSpeaking();
    void dispatch(updatePreferences({ voiceCuesEnabled: !voiceCuesEnabled }));
  }

  return (
    <View style={[styles.banner, { backgroundColor: palette[fill] }]}>
      <View style={styles.row}>
        {typeof icon === 'string' ? (
          <Icon name={icon} size={ICON_SIZE} colour={colour} />
        ) : (
          <TurnArrow turn={icon} size={ICON_SIZE} colour={colour} />
        )}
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
      {(footnote || warnings.length > 0) && (
        <View style={styles.footnote}>
          {footnote && <StripLine text={footnote} colour={colour} />}
          {warnings.map((text) => (
            <StripLine key={text} icon='warning' text={text} colour={colour} />
          ))}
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
    gap: SPACE.x1,
    paddingVertical: SPACE.x2,
    paddingHorizontal: SPACE.side,
    borderBottomLeftRadius: CORNER.card,
    borderBottomRightRadius: CORNER.card,
    backgroundColor: 'rgba(0, 0, 0, 0.12)',
  },
  stripLine: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  stripText: { flex: 1 },
  text: { flex: 1, marginLeft: SPACE.x4 },
  title: { fontSize: 26, lineHeight: 34 },
});
