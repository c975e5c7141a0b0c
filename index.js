import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { config } from './src/config';
import { createBillingService } from './src/services/billing';
import { createCommonServices } from './src/services/common';
import { createIdentityService } from './src/services/identity';
import { createNativeServices } from './src/services/native';

const services = {
  ...createCommonServices(config.apiUrl),
  ...createNativeServices(),
  billing: createBillingService(),
  identity: createIdentityService(config),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
