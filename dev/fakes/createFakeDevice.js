import {assembleFakeDevice} from './assembleFakeDevice.js';
import {nodeHost} from './nodeHost.js';

/**
 * Returns `{services, controls}` for Jest and Node. Call `controls.kill()` afterwards.
 *
 * @param {object} [options]
 * @param {string} [options.apiUrl]
 * @param {object} [options.state] Initial changes to the defaults in createDeviceState.js.
 * @param {object} [options.backing] A killed device's `controls.backing`, to relaunch it.
 * @param {Function} [options.sendRequest] An axios adapter that replaces the real network.
 */
export const createFakeDevice = ({
  apiUrl = 'https://api.doorstep.test',
  ...options
} = {}) => assembleFakeDevice({host: nodeHost, apiUrl, ...options});
