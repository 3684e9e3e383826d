import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {ApiError} from '../errors.js';
import {flashCookie} from './cookies.js';
import {getIconPath} from './icons.js';
import {createFormatters} from './presenters/formatters.js';
import * as labels from './presenters/labels.js';
import {MAX_SEARCH_LENGTH} from './queryString.js';

const FLASH_TTL_SECONDS = 60;

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
  autoTrim: false,
  // Eta merges a parent's data into `it`, so a partial takes its own input as `props`.
  functionHeader: `
    const {format, labels, props} = it;
    const renderPartial = (name, props) => include('/partials/' + name, {props});`,
});

const takeFlash = response => {
  const message = flashCookie.read(response.req);
  if (message) {
    flashCookie.clear(response);
  }
  return message;
};

/** `data.form` is `{values, fieldErrors, message}`: what the page's fields show. */
export const renderPage = (response, templateName, data = {}) => {
  const {viewer, config} = response.locals;
  response.send(
    eta.render(templateName, {
      viewer,
      format: createFormatters(config?.currencyCode),
      labels,
      getIconPath,
      maxSearchLength: MAX_SEARCH_LENGTH,
      csrfToken: response.req.csrfToken?.(),
      flash: takeFlash(response),
      form: {values: {}, fieldErrors: {}, message: null},
      ...data,
    }),
  );
};

export const redirectWithFlash = (response, url, message) => {
  flashCookie.write(response, message, FLASH_TTL_SECONDS);
  response.redirect(303, url);
};

/**
 * Turns a service's refusal into the `form` of `renderPage`, with the submitted values, and
 * sets the response's status. Rethrows an error that the form cannot fix.
 */
export const createRefusedForm = (response, error) => {
  if (
    !(error instanceof ApiError) ||
    ['forbidden', 'not_found'].includes(error.code)
  ) {
    throw error;
  }
  response.status(error.status);
  const {fields} = error.details;
  return {
    values: response.req.body,
    fieldErrors: fields ?? {},
    message: fields ? null : error.message,
  };
};
