import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createDevelopmentRoot } from '../createDevelopmentRoot';
import { createFakeKeychain } from '../fakeKeychain';
import { BrowserDatePicker } from './BrowserDatePicker';

function subscribeToMenuRequests(listener) {
  const button = document.getElementById('menu-button');
  button.addEventListener('click', listener);
  return () => button.removeEventListener('click', listener);
}

const Root = createDevelopmentRoot({
  apiUrl: `${window.location.origin}/api`,
  platformServices: {
    keychain: createFakeKeychain(),
    systemUi: { setColorScheme() {}, moveScreenReaderFocus() {} },
    DatePicker: BrowserDatePicker,
  },
  subscribeToMenuRequests,
});

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
