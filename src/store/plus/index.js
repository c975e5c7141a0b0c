import { recordEntitlements, runBilling } from './sagas';
import { plusSlice, selectDevicePurchases } from './slice';

export const plusDomain = {
  reducers: { plus: plusSlice.reducer },
  sagas: [runBilling, recordEntitlements],
  persistence: [
    {
      key: 'plus',
      version: 1,
      select: selectDevicePurchases,
      isValid: data => typeof data.entitlement.plusActive === 'boolean',
    },
  ],
};
