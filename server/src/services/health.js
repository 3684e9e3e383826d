import {errors} from '../errors.js';

export const checkHealth = async ({database, mediaStore, logger}) => {
  const checkComponent = (componentName, check) =>
    check.catch(error => {
      logger.error({err: error}, `${componentName} health check failed`);
      throw errors.unavailable(componentName);
    });

  await checkComponent('database', database.raw('select 1'));
  await checkComponent('media directory', mediaStore.checkHealth());
};
