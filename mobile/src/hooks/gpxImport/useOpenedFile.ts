import { useEffect } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import {
  openedFileShown,
  selectOpenedFileUri,
} from 'store/gpxImport/gpxImportSlice';

/** Opens the Import screen for a file from "Open with". */
export function useOpenedFile(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const fileUri = useAppSelector(selectOpenedFileUri);

  useEffect(() => {
    if (fileUri === null) return;
    dispatch(openedFileShown());
    navigation.navigate('Import', { fileUri });
  }, [dispatch, fileUri, navigation]);
}
