import FieldError from '@components/inputs/FieldError';
import {getErrorMessage} from '@utils/toasts';

/** Shows and announces a failed action's `error`. Renders nothing for null. */
const ErrorNotice = ({error}) =>
  error ? <FieldError message={getErrorMessage(error)} /> : null;

export default ErrorNotice;
