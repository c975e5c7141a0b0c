import { delay, put, takeLatest } from 'redux-saga/effects';
import { toastDismissed, toastShown, toastSlice } from './slice';

const DURATION_MS = 3000;
const UNDO_DURATION_MS = 6000;

function* dismissToasts() {
  yield takeLatest(toastShown.match, function* dismissToast({ payload }) {
    yield delay(payload.onUndo ? UNDO_DURATION_MS : DURATION_MS);
    yield put(toastDismissed());
  });
}

export const toastDomain = {
  reducers: { toast: toastSlice.reducer },
  sagas: [dismissToasts],
};
