import { AppRegistry, DevSettings, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { createDevelopmentRoot } from './createDevelopmentRoot';
import developmentConfig from './config.json';

const Root = createDevelopmentRoot({
  apiUrl: developmentConfig.apiUrl[Platform.OS],
  platformServices: createNativeServices(),
  // An item of React Native's own menu, which a shake opens.
  subscribeToMenuRequests: listener =>
    DevSettings.addMenuItem('Stand-ins', listener),
});

AppRegistry.registerComponent(appName, () => Root);
