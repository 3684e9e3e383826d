import auth from './auth.json';
import camera from './camera.json';
import caseDetail from './caseDetail.json';
import common from './common.json';
import emi from './emi.json';
import errors from './errors.json';
import format from './format.json';
import lists from './lists.json';
import loan from './loan.json';
import media from './media.json';
import notification from './notification.json';
import permission from './permission.json';
import session from './session.json';
import settings from './settings.json';
import system from './system.json';
import uploads from './uploads.json';
import visit from './visit.json';

export default {
  auth,
  camera,
  caseDetail,
  common,
  emi,
  errors,
  format,
  lists,
  loan,
  media,
  notification,
  permission,
  session,
  settings,
  system,
  uploads,
  visit,
};
