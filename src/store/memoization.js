import { lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

/** `createSelector` options that keep a result's identity for as long as it is deeply equal. */
export const KEEP_EQUAL_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
};
