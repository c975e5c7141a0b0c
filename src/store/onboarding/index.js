import { onboardingSlice } from './slice';

export const onboardingDomain = {
  reducers: { onboarding: onboardingSlice.reducer },
  persistence: [
    {
      key: 'onboarding',
      version: 1,
      select: state => state.onboarding,
      isValid: data => typeof data.isCompleted === 'boolean',
    },
  ],
};
