import { createSlice } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    /** The payload is `{ messageKey, values?, onUndo? }`. */
    toastShown: (_state, action) => ({ current: action.payload }),
    toastDismissed: () => ({ current: null }),
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
