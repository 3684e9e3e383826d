import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import lists from './lists.json';
import notification from './notification.json';
import settings from './settings.json';
import system from './system.json';
import uploads from './uploads.json';

export default {
  auth,
  common,
  errors,
  format,
  lists,
  notification,
  settings,
  system,
  uploads,
};
