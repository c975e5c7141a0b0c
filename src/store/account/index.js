import { runAccountOperations } from './sagas';
import { restoreSession } from './session';
import { accountSlice, selectUser } from './slice';

export const accountDomain = {
  reducers: { account: accountSlice.reducer },
  sagas: [restoreSession, runAccountOperations],
  persistence: [
    {
      key: 'user',
      version: 1,
      select: selectUser,
      isValid: data => data === null || typeof data.id === 'string',
    },
  ],
};
