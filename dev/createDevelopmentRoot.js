import { App } from '../src/App';
import { createCommonServices } from '../src/services/common';
import { DevelopmentMenu } from './DevelopmentMenu';
import { createFakeBilling } from './fakeBilling';
import { createFakeIdentity } from './fakeIdentity';
import { FakeNotifications } from './FakeNotifications';
import { createFakePush } from './fakePush';

/**
 * Returns the root component of the phone's debug build and of the preview.
 * `nativePush` is the real push service; only the phone has one.
 */
export function createDevelopmentRoot({
  apiUrl,
  keychain,
  nativePush,
  DatePicker,
  subscribeToMenuRequests,
}) {
  const commonServices = createCommonServices(apiUrl);
  const services = {
    ...commonServices,
    billing: createFakeBilling(commonServices),
    identity: createFakeIdentity(commonServices),
    push: createFakePush({ ...commonServices, nativePush }),
    keychain,
    DatePicker,
  };

  return function DevelopmentRoot() {
    return (
      <App services={services}>
        <DevelopmentMenu subscribeToRequests={subscribeToMenuRequests} />
        <FakeNotifications />
      </App>
    );
  };
}
