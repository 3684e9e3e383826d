import common from './common.json';
import errors from './errors.json';
import format from './format.json';

export default {
  common,
  errors,
  format,
};
