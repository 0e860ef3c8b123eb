import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface GpxImportState {
  /** A file from "Open with" that waits for sign-in or for the navigator. */
  openedFileUri: string | null;
}

const initialState: GpxImportState = { openedFileUri: null };

export const gpxImportSlice = createSlice({
  name: 'gpxImport',
  initialState,
  reducers: {
    fileOpened(state, { payload }: PayloadAction<string>) {
      state.openedFileUri = payload;
    },
    openedFileShown: () => initialState,
  },
  selectors: { selectOpenedFileUri: (state) => state.openedFileUri },
});

export const { fileOpened, openedFileShown } = gpxImportSlice.actions;
export const { selectOpenedFileUri } = gpxImportSlice.selectors;
