import { NativeDatePicker } from './datePicker';
import { createKeychain } from './keychain';
import { createPushService } from './push';
import { createSystemUiService } from './systemUi';

/** The services that exist only on a phone, for its release and debug builds. */
export function createNativeServices() {
  return {
    keychain: createKeychain(),
    push: createPushService(),
    systemUi: createSystemUiService(),
    DatePicker: NativeDatePicker,
  };
}
