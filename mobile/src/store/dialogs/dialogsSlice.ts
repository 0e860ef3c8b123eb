import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const dialogsSlice = createSlice({
  name: 'dialogs',
  initialState: { openIds: [] as string[] },
  reducers: {
    dialogOpened(state, { payload: id }: PayloadAction<string>) {
      state.openIds.push(id);
    },
    dialogClosed(state, { payload: id }: PayloadAction<string>) {
      state.openIds = state.openIds.filter((openId) => openId !== id);
    },
  },
  selectors: { selectIsDialogOpen: (state) => state.openIds.length > 0 },
});

export const { dialogClosed, dialogOpened } = dialogsSlice.actions;
export const { selectIsDialogOpen } = dialogsSlice.selectors;
