import {createRuntime} from './runtime';

const runtimesByServices = new WeakMap();

/**
 * Returns the started runtime of `services`. It outlives the React tree: during a visit,
 * Android can destroy the activity and later mount App again in the same process.
 */
export const getRuntime = services => {
  if (!runtimesByServices.has(services)) {
    const runtime = createRuntime(services);
    runtimesByServices.set(services, runtime);
    runtime.start();
  }
  return runtimesByServices.get(services);
};
