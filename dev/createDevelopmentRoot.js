import { App } from '../src/App';
import { createCommonServices } from '../src/services/common';
import { DevelopmentMenu } from './DevelopmentMenu';
import { createFakeBilling } from './fakeBilling';
import { createFakeIdentity } from './fakeIdentity';
import { FakeNotifications } from './FakeNotifications';
import { createFakePush } from './fakePush';

/**
 * Returns the root component of the phone's debug build and of the preview.
 * `platformServices` are those of `createNativeServices`; the preview's have no `push`.
 */
export function createDevelopmentRoot({
  apiUrl,
  platformServices,
  subscribeToMenuRequests,
}) {
  const commonServices = createCommonServices(apiUrl);
  const services = {
    ...commonServices,
    ...platformServices,
    billing: createFakeBilling(commonServices),
    identity: createFakeIdentity(commonServices),
    push: createFakePush({
      ...commonServices,
      nativePush: platformServices.push,
    }),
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
