import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDevelopmentRoot } from '../createDevelopmentRoot';
import { createFakeKeychain } from '../fakeKeychain';
import { BrowserDatePicker } from './BrowserDatePicker';

const Root = createDevelopmentRoot({
  apiUrl: `${window.location.origin}/api`,
  keychain: createFakeKeychain(),
  DatePicker: BrowserDatePicker,
});

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
