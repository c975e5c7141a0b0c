import { createAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { sessionExpired, signedOut } from '../account/slice';

/** A session starts. The payload is its `userId` and the `edits` that upload the adopted records. */
export const recordsAdopted = createAction('records/recordsAdopted');

/**
 * The payload is a `SyncResponse` with `pendingKeys`: by slice name, the keys whose edits are
 * still queued. Those keep their local value until a later response includes the edits.
 */
export const recordsReceived = createAction('records/recordsReceived');

export const isAdoptable = (record, userId) =>
  record.userId === null || record.userId === userId;

function claimRecords(records, userId) {
  const adoptableRecords = pickBy(records, record =>
    isAdoptable(record, userId),
  );
  return mapValues(adoptableRecords, record => ({ ...record, userId }));
}

/** Adds the reducers shared by the slices that map `getKey(record)` to a record. */
export function addRecordSyncCases(builder, sliceName, getKey) {
  builder
    .addCase(recordsAdopted, (state, action) =>
      claimRecords(state, action.payload.userId),
    )
    // Records created during the session have no `userId` until they are uploaded.
    .addCase(sessionExpired, (state, action) =>
      claimRecords(state, action.payload),
    )
    .addCase(recordsReceived, (state, { payload }) => {
      const isPending = key => payload.pendingKeys[sliceName].includes(key);
      if (payload.isSnapshot) {
        Object.keys(state)
          .filter(key => !isPending(key))
          .forEach(key => delete state[key]);
      }
      for (const record of payload[sliceName].filter(
        item => !isPending(getKey(item)),
      )) {
        state[getKey(record)] = { ...record, userId: payload.user.id };
      }
    })
    .addCase(signedOut, () => ({}));
}
