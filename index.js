import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { config } from './src/config';
import { createBillingService } from './src/services/billing';
import { createCommonServices } from './src/services/common';
import { NativeDatePicker } from './src/services/datePicker';
import { createIdentityService } from './src/services/identity';
import { createKeychain } from './src/services/keychain';
import { createPushService } from './src/services/push';

const services = {
  ...createCommonServices(config.apiUrl),
  billing: createBillingService(),
  identity: createIdentityService(config),
  keychain: createKeychain(),
  push: createPushService(),
  DatePicker: NativeDatePicker,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
