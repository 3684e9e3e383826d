import {createStore, entries, promisifyRequest} from 'idb-keyval';
import {createBacking} from '../fakes/createBacking.js';

/** Returns a backing in IndexedDB, so that reloading the page is an app kill and relaunch. */
export const openBrowserBacking = async () => {
  const withStore = createStore('doorstep', 'device');

  const persist = changes =>
    withStore('readwrite', store => {
      for (const [key, value] of changes) {
        if (value === undefined) {
          store.delete(key);
        } else {
          store.put(value, key);
        }
      }
      return promisifyRequest(store.transaction);
    });

  return createBacking({entries: await entries(withStore), persist});
};
