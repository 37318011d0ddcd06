import { authenticateWithOptions, isSensorAvailable } from '@sbaiahmed1/react-native-biometrics';
import type { ScreenLock } from '../../core/capabilities/secrets';
import { reasonOf } from './errorCode';

/** iOS spells them one way and Android the other. */
const cancels = ['USER_CANCEL', 'SYSTEM_CANCEL', 'USER_CANCELED', 'SYSTEM_CANCELED'];

export const screenLock: ScreenLock = {
  // `available` speaks of biometrics alone. Only a clear "no" may open the way to choosing a PIN.
  isSet: () =>
    isSensorAvailable().then(
      ({ isDeviceSecure }) => isDeviceSecure !== false,
      () => true,
    ),
  check: (title) =>
    authenticateWithOptions({ title, subtitle: '', allowDeviceCredentials: true }).then(
      ({ success }) => (success ? 'passed' : 'failed'),
      (error) => (reasonOf(error, cancels) ? 'cancelled' : 'failed'),
    ),
};
