import moment from 'moment';
import 'moment/locale/tr';

export const MINUTE_MS = 60_000;
const DATE_KEY_FORMAT = 'YYYY-MM-DD';

export const getDeviceTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'Europe/Istanbul';

/** The `YYYY-MM-DD` day of `time` in the device's time zone. */
export const toDateKey = time => moment(time).format(DATE_KEY_FORMAT);

export const addDays = (dateKey, dayCount) =>
  toDateKey(moment(dateKey).add(dayCount, 'days'));

/** An event with an unconfirmed time stays on its date in every time zone. */
export const getEventDateKey = event =>
  event.isStartTimeConfirmed
    ? toDateKey(event.startAt)
    : moment.utc(event.startAt).format(DATE_KEY_FORMAT);

export const formatTimeOfDay = time => moment(time).format('HH:mm');

/** `style` is a key under `dateFormats` in the common translations. */
export const formatDate = (time, style, t) =>
  moment(time)
    .locale(t('common:language'))
    .format(t(`common:dateFormats.${style}`));
