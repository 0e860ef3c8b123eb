import { ExtensionStorage } from '@bacons/apple-targets';

import { APP_GROUP_ID, WIDGET_NAME } from 'constants/appIdentity';
import type { HomeWidget } from './homeWidget';
import { createWidgetModel } from './widgetModel';

/** Mirrors `StorageKey` in `targets/widget/LastWalkEntry.swift`. */
export const STORAGE_KEYS = ['wallpaperId', 'caption', 'headline'] as const;

const storage = new ExtensionStorage(APP_GROUP_ID);

export const iosHomeWidget: HomeWidget = {
  async update(content) {
    const model = createWidgetModel(content);
    STORAGE_KEYS.forEach((key) => storage.set(key, model[key]));
    ExtensionStorage.reloadWidget(WIDGET_NAME);
  },
  async clear() {
    STORAGE_KEYS.forEach((key) => storage.remove(key));
    ExtensionStorage.reloadWidget(WIDGET_NAME);
  },
};
