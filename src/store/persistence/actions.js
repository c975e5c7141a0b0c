import { createAction } from '@reduxjs/toolkit';

/** The payload maps each valid stored entry's key to its data. */
export const stateRestored = createAction('persistence/stateRestored');
