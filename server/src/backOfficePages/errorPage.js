import {toApiError} from '../http/errorHandler.js';
import {renderPage} from './rendering.js';
import {CSRF_ERROR_CODE} from './security.js';

const EXPIRED_FORM_STATE = {
  icon: 'timer-sand-complete',
  title: 'This form has expired',
  text: 'Nothing was changed. Go back, reload the page and send it again.',
};

const STATES_BY_STATUS = {
  403: {
    icon: 'shield-lock-outline',
    title: 'Only administrators can do this',
    text: 'Your account reviews cases. Ask an administrator to make the change for you.',
  },
  404: {
    icon: 'file-search-outline',
    title: "We couldn't find that",
    text: 'The link may be incomplete, or it may belong to another organization.',
  },
};

const BAD_REQUEST_STATE = {
  icon: 'alert-circle-outline',
  title: "We couldn't read that request",
  text: 'Nothing was changed. Go back, check what you entered and try again.',
};

const SERVER_ERROR_STATE = {
  icon: 'cloud-alert-outline',
  title: 'Something went wrong on our side',
  text: 'Try again in a moment. If it keeps happening, tell whoever runs Doorstep for you.',
};

const getErrorState = (error, status) => {
  if (error.code === CSRF_ERROR_CODE) {
    return EXPIRED_FORM_STATE;
  }
  return (
    STATES_BY_STATUS[status] ??
    (status >= 500 ? SERVER_ERROR_STATE : BAD_REQUEST_STATE)
  );
};

export const handlePageError = (error, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const {status} = toApiError(error);
  if (status >= 500) {
    // pino-http logs this property with the request.
    response.err = error;
  }
  renderPage(response.status(status), 'error', {
    state: getErrorState(error, status),
  });
};
