import { AppRegistry, DevSettings, Platform } from 'react-native';
import { name as appName } from '../app.json';
import { NativeDatePicker } from '../src/services/datePicker';
import { createKeychain } from '../src/services/keychain';
import { createPushService } from '../src/services/push';
import { createDevelopmentRoot } from './createDevelopmentRoot';
import developmentConfig from './config.json';

const Root = createDevelopmentRoot({
  apiUrl: developmentConfig.apiUrl[Platform.OS],
  keychain: createKeychain(),
  nativePush: createPushService(),
  DatePicker: NativeDatePicker,
  // An item of React Native's own menu, which a shake opens.
  subscribeToMenuRequests: listener =>
    DevSettings.addMenuItem('Stand-ins', listener),
});

AppRegistry.registerComponent(appName, () => Root);
