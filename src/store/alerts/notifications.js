import {
  actionChannel,
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeLatest,
} from 'redux-saga/effects';
import { navigationRef } from '../../navigation/navigationRef';
import { dispatchSubscription, waitForState } from '../effects';
import { ALERT_TYPES } from './precedence';
import { REMINDER_CHANNEL_ID } from './reminderPlan';
import { selectTranslator } from './selectors';
import {
  messageDisplayed,
  messageReceived,
  notificationTapped,
  selectStoredAlertState,
} from './slice';

/** Creates Android's channels, one per alert type, and renames them with the language. */
export function* maintainChannels() {
  const push = yield getContext('push');
  while (true) {
    const t = yield select(selectTranslator);
    const channels = [...ALERT_TYPES, REMINDER_CHANNEL_ID].map(id => ({
      id,
      name: t(`types.${id}`),
    }));
    yield call(push.createChannels, channels);
    yield call(waitForState, state => selectTranslator(state) !== t);
  }
}

/** The server repeats a batch after a crash; the message's id identifies the repetition. */
function* displayMessage({ title, body, data }) {
  const push = yield getContext('push');
  const { displayedMessageIds } = yield select(selectStoredAlertState);
  if (displayedMessageIds.includes(data.id)) {
    return;
  }
  const { collapseId, channelId, eventId } = data;
  yield call(push.displayNotification, {
    id: collapseId,
    channelId,
    title,
    body,
    eventId,
  });
  yield put(messageDisplayed(data.id));
}

export function* displayMessages() {
  const push = yield getContext('push');
  const messages = yield actionChannel(messageReceived.match);
  yield fork(dispatchSubscription, push.onMessage, messageReceived);
  while (true) {
    const { payload } = yield take(messages);
    try {
      yield call(displayMessage, payload);
    } catch (error) {
      console.warn('A push message was not displayed', error);
    }
  }
}

function waitForNavigation() {
  return new Promise(resolve => {
    if (navigationRef.isReady()) {
      resolve();
    } else {
      navigationRef.addListener('ready', resolve);
    }
  });
}

/** On a cold start the tap arrives before the navigator has mounted. */
export function* openTappedEvents() {
  const push = yield getContext('push');
  yield takeLatest(
    notificationTapped.match,
    function* openEvent({ payload: eventId }) {
      yield call(waitForNavigation);
      navigationRef.navigate('MatchDetail', { eventId });
    },
  );
  yield fork(dispatchSubscription, push.onTap, notificationTapped);
}
