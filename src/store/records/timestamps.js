import moment from 'moment';

/** An action's `prepare` callback: reducers read the time of the edit from `meta.editedAt`. */
export const prepareEdit = payload => ({
  payload,
  meta: { editedAt: new Date().toISOString() },
});

/** An edit is later than the version that it replaces, even on a device whose clock is behind. */
export function getUpdateTime(meta, record) {
  const earliestTime = moment(record?.updatedAt ?? 0).add(1, 'millisecond');
  return moment.max(moment(meta.editedAt), earliestTime).toISOString();
}
