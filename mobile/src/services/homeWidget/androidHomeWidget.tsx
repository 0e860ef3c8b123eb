import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';

import { WIDGET_NAME } from 'constants/appIdentity';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { AndroidWidgetView } from './AndroidWidgetView';
import type { HomeWidget, HomeWidgetContent } from './homeWidget';
import { EMPTY_WIDGET_CONTENT } from './widgetModel';

const CONTENT_KEY = 'homeWidget.content';

/**
 * Also registers the task that draws the widget when the launcher adds or resizes
 * it, which can start the process. Call it while the bundle is evaluated.
 */
export function createAndroidHomeWidget(storage: KeyValueStorage): HomeWidget {
  async function renderStoredContent(): Promise<ReactElement> {
    const json = await storage.getItem(CONTENT_KEY);
    const content: HomeWidgetContent =
      json === null ? EMPTY_WIDGET_CONTENT : JSON.parse(json);
    return <AndroidWidgetView content={content} />;
  }

  function redrawWidgets(): Promise<void> {
    return requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: renderStoredContent,
    });
  }

  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(await renderStoredContent()),
  );

  return {
    async update(content) {
      await storage.setItem(CONTENT_KEY, JSON.stringify(content));
      await redrawWidgets();
    },
    async clear() {
      await storage.removeItem(CONTENT_KEY);
      await redrawWidgets();
    },
  };
}
