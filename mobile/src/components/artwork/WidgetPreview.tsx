import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { WALLPAPER_SIZE } from 'constants/wallpapers';
import type { HomeWidgetContent } from 'services/homeWidget/homeWidget';
import {
  createWidgetModel,
  WIDGET_BUTTON_COLOURS,
} from 'services/homeWidget/widgetModel';
import { CORNER, SPACE, TEXT_STYLES } from 'theme';
import { WallpaperImage } from './WallpaperImage';

interface Props {
  content: HomeWidgetContent;
}

/** A picture of the home screen widget. Its text keeps its size, to stay on the sky. */
export function WidgetPreview({ content }: Props): ReactElement {
  const { t } = useTranslation();
  const { wallpaperId, caption, headline, textColour } =
    createWidgetModel(content);
  return (
    <View accessible style={styles.widget}>
      <WallpaperImage
        wallpaperId={wallpaperId}
        style={StyleSheet.absoluteFill}
      />
      <View>
        <Text
          allowFontScaling={false}
          style={[TEXT_STYLES.detailBold, { color: textColour }]}
        >
          {caption}
        </Text>
        <Text
          allowFontScaling={false}
          style={[TEXT_STYLES.figure, { color: textColour }]}
        >
          {headline}
        </Text>
      </View>
      <View style={styles.button}>
        <Text allowFontScaling={false} style={styles.buttonLabel}>
          {t('homeWidget.generate')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: '100%',
    aspectRatio: WALLPAPER_SIZE.width / WALLPAPER_SIZE.height,
    justifyContent: 'space-between',
    padding: SPACE.x4,
    borderRadius: CORNER.card,
    overflow: 'hidden',
  },
  button: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x2,
    borderRadius: CORNER.round,
    backgroundColor: WIDGET_BUTTON_COLOURS.fill,
  },
  buttonLabel: { ...TEXT_STYLES.detailBold, color: WIDGET_BUTTON_COLOURS.text },
});
