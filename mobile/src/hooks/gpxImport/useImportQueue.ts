import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from 'hooks/common/useStore';
import type { IncomingFile } from 'services/files/files';
import {
  importContent,
  previewFile,
  type ImportItem,
} from 'store/gpxImport/importThunks';
import { createTaskQueue } from 'utils/taskQueue';
import { showToast } from 'utils/toast';

export interface ImportProgress {
  step: 'reading' | 'saving';
  /** From 1 to `count`. */
  position: number;
  count: number;
  fraction: number;
}

export interface ImportQueue {
  items: ImportItem[];
  progress: ImportProgress | null;
  addFiles(files: IncomingFile[]): void;
  removeItem(id: string): void;
  importItems(): void;
}

export function isImportable({ status }: ImportItem): boolean {
  return (
    status === 'ready' || status === 'limitReached' || status === 'saveFailed'
  );
}

/** Reading stops when the screen closes. Saving that has begun runs to its end. */
export function useImportQueue(): ImportQueue {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [items, setItems] = useState<ImportItem[]>([]);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [runInOrder] = useState(createTaskQueue);
  const isClosedRef = useRef(false);

  useEffect(() => {
    isClosedRef.current = false;
    return () => {
      isClosedRef.current = true;
    };
  }, []);

  async function showProgress(
    step: ImportProgress['step'],
    index: number,
    count: number,
    fraction = 0,
  ): Promise<void> {
    if (step === 'reading' && isClosedRef.current)
      throw new Error('The import screen closed');
    setProgress({
      step,
      position: index + 1,
      count,
      fraction: (index + fraction) / count,
    });
    await new Promise((resolve) => setTimeout(resolve));
  }

  async function readFiles(files: IncomingFile[]): Promise<void> {
    for (const [index, file] of files.entries()) {
      await showProgress('reading', index, files.length);
      const newItems = await dispatch(
        previewFile(file, (fraction) =>
          showProgress('reading', index, files.length, fraction),
        ),
      );
      setItems((previousItems) => [...previousItems, ...newItems]);
    }
  }

  async function saveItems(pendingItems: ImportItem[]): Promise<void> {
    for (const [index, item] of pendingItems.entries()) {
      if (item.status === 'rejected') continue;
      await showProgress('saving', index, pendingItems.length);
      const status = await dispatch(importContent(item.content)).catch(
        () => 'saveFailed' as const,
      );
      setItems((previousItems) =>
        previousItems.map((other) =>
          other.id === item.id ? { ...item, status } : other,
        ),
      );
    }
  }

  return {
    items,
    progress,
    addFiles: (files) =>
      void runInOrder(() => readFiles(files))
        .catch(() => {
          files.forEach((file) => file.deleteCopy());
          if (!isClosedRef.current)
            showToast('error', t('gpxImport.readFailed'));
        })
        .finally(() => setProgress(null)),
    removeItem: (id) => setItems(items.filter((item) => item.id !== id)),
    importItems: () =>
      void runInOrder(() => saveItems(items.filter(isImportable))).finally(() =>
        setProgress(null),
      ),
  };
}
