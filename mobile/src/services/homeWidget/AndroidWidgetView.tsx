// The library calls this component as a plain function, where the hooks that
// React Compiler adds would throw.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { WALLPAPER_SOURCES } from 'components/artwork/wallpaperSources';
import { GENERATE_URL } from 'constants/appIdentity';
import { WALLPAPER_SIZE } from 'constants/wallpapers';
import { i18n } from 'i18n';
import { CORNER, SPACE, TEXT_STYLES, type TextVariant } from 'theme/scales';
import type { HomeWidgetContent } from './homeWidget';
import { createWidgetModel, WIDGET_BUTTON_COLOURS } from './widgetModel';

interface Props {
  content: HomeWidgetContent;
}

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

function createTextStyle(
  variant: TextVariant,
  colour: string,
): TextWidgetStyle {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return { fontFamily, fontSize, color: colour as HexColor };
}

/** Fixed text sizes keep the text on the wallpaper's sky. */
export function AndroidWidgetView({ content }: Props): ReactElement {
  const { wallpaperId, caption, headline, textColour } =
    createWidgetModel(content);
  const shortcutLabel = i18n.t('homeWidget.generate');
  return (
    <OverlapWidget
      accessibilityLabel={[caption, headline, shortcutLabel].join(', ')}
      clickAction='OPEN_URI'
      clickActionData={{ uri: GENERATE_URL }}
      style={{ ...FILL_PARENT, borderRadius: CORNER.card, overflow: 'hidden' }}
    >
      <ImageWidget
        image={WALLPAPER_SOURCES[wallpaperId]}
        imageWidth={WALLPAPER_SIZE.width}
        imageHeight={WALLPAPER_SIZE.height}
        resizeMode='cover'
        style={FILL_PARENT}
      />
      <FlexWidget
        style={{
          ...FILL_PARENT,
          justifyContent: 'space-between',
          padding: SPACE.x4,
        }}
      >
        <FlexWidget>
          <TextWidget
            text={caption}
            allowFontScaling={false}
            maxLines={1}
            style={createTextStyle('detailBold', textColour)}
          />
          <TextWidget
            text={headline}
            allowFontScaling={false}
            maxLines={1}
            style={createTextStyle('figure', textColour)}
          />
        </FlexWidget>
        <TextWidget
          text={shortcutLabel}
          allowFontScaling={false}
          style={{
            ...createTextStyle('detailBold', WIDGET_BUTTON_COLOURS.text),
            backgroundColor: WIDGET_BUTTON_COLOURS.fill as HexColor,
            borderRadius: CORNER.button,
            paddingHorizontal: SPACE.x4,
            paddingVertical: SPACE.x2,
          }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
