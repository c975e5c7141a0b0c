import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isCompleted: false },
  reducers: {
    onboardingCompleted: () => ({ isCompleted: true }),
  },
  extraReducers: builder =>
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.onboarding ?? state,
    ),
  selectors: { selectIsOnboardingCompleted: state => state.isCompleted },
});

export const { onboardingCompleted } = onboardingSlice.actions;
export const { selectIsOnboardingCompleted } = onboardingSlice.selectors;
