import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import notification from './notification.json';

export default {
  common,
  errors,
  format,
  notification,
};
