import { NoSpaceError } from '../../../src/core/outcome';
import { browserDevice } from '../../../src/platform/browser/device';
import { deviceContract } from '../../../src/platform/contract/deviceContract';

const exposed = { device: browserDevice, deviceContract, NoSpaceError };
Object.assign(window, exposed);

type Exposed = typeof exposed;

declare global {
  interface Window {
    device: Exposed['device'];
    deviceContract: Exposed['deviceContract'];
    NoSpaceError: Exposed['NoSpaceError'];
  }
}
