/** A refusal that the caller can act on. It is sent as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** A problem in the server's set-up. Entry points print its one-line message without a stack. */
export class SetupError extends Error {}

const createFieldConflict = (code, field, message) =>
  new ApiError(409, code, message, {fields: {[field]: message}});

/** Every error of the API. Messages that officers or staff can see are in their words. */
export const errors = {
  invalidRequest: (message, status = 400) =>
    new ApiError(status, 'invalid_request', message),
  invalidFields: fields =>
    new ApiError(
      400,
      'invalid_request',
      Object.entries(fields)
        .map(([field, message]) => `${field}: ${message}`)
        .join(' '),
      {fields},
    ),
  bodyTooLarge: maxBytes =>
    new ApiError(
      413,
      'body_too_large',
      `The request body exceeds ${maxBytes} bytes.`,
    ),
  httpsRequired: () =>
    new ApiError(403, 'https_required', 'This server accepts only HTTPS.'),
  unauthorized: () =>
    new ApiError(
      401,
      'unauthorized',
      'The token is missing, expired or revoked.',
    ),
  forbidden: () =>
    new ApiError(403, 'forbidden', 'Only an administrator can do this.'),
  notFound: resourceName =>
    new ApiError(404, 'not_found', `${resourceName} not found.`),
  internal: () =>
    new ApiError(
      500,
      'internal_error',
      'The server could not process the request.',
    ),
  unavailable: componentName =>
    new ApiError(503, 'unavailable', `The ${componentName} is unavailable.`),

  notRegistered: () =>
    new ApiError(
      404,
      'not_registered',
      'This number is not registered with your organization.',
    ),
  resendTooSoon: retryAfterSeconds =>
    new ApiError(
      429,
      'resend_too_soon',
      `A code was just sent. You can ask for another in ${retryAfterSeconds} s.`,
      {retryAfterSeconds},
    ),
  rateLimited: retryAfterSeconds =>
    new ApiError(
      429,
      'rate_limited',
      `Too many sign-in attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
      {retryAfterSeconds},
    ),
  smsFailed: () =>
    new ApiError(502, 'sms_failed', "We couldn't send the code. Try again."),
  codeIncorrect: attemptsLeft =>
    new ApiError(400, 'code_incorrect', 'That code is not correct.', {
      attemptsLeft,
    }),
  codeExpired: () =>
    new ApiError(
      400,
      'code_expired',
      'That code has expired. Ask for a new one.',
    ),
  codeLocked: () =>
    new ApiError(
      429,
      'code_locked',
      'Too many wrong codes. Ask for a new one.',
    ),

  phoneTaken: () =>
    createFieldConflict(
      'phone_taken',
      'phone',
      'This number is already registered.',
    ),
  lastAdministrator: () =>
    new ApiError(
      409,
      'last_administrator',
      'The organization needs at least one active administrator.',
    ),
  organizationNameTaken: () =>
    createFieldConflict(
      'name_taken',
      'name',
      'An organization with this name already exists.',
    ),

  dealNumberTaken: () =>
    createFieldConflict(
      'deal_number_taken',
      'dealNumber',
      'Another case already has this deal number.',
    ),
  invalidImport: problems =>
    new ApiError(400, 'invalid_import', 'Nothing was imported.', {problems}),
  caseClosed: () =>
    new ApiError(
      403,
      'case_closed',
      "This case has been forwarded to the committee and can't be changed.",
    ),
  caseReassigned: () =>
    new ApiError(
      403,
      'case_reassigned',
      'This case is now assigned to another officer.',
    ),
  caseChanged: () =>
    new ApiError(
      409,
      'case_changed',
      'This case has changed since you opened it. Review it again.',
    ),
  locationLocked: () =>
    new ApiError(
      409,
      'location_locked',
      "A visit has started, so the expected place can't be changed.",
    ),
  invalidStatus: status =>
    new ApiError(
      409,
      'invalid_status',
      `This can't be done while the case's status is "${status.replace('_', ' ')}".`,
    ),
  evidenceMissing: missing =>
    new ApiError(
      409,
      'evidence_missing',
      `This case is missing evidence: ${missing.join(' and ')}.`,
      {missing},
    ),
  uploadsPending: () =>
    new ApiError(409, 'uploads_pending', 'This case has uploads pending.'),
  sessionEnded: () =>
    new ApiError(
      409,
      'session_ended',
      'The session is already stored with a different end.',
    ),
  sessionConflict: () =>
    new ApiError(
      409,
      'session_conflict',
      'The session id belongs to another case or officer.',
    ),

  deleteNotAllowed: () =>
    new ApiError(
      403,
      'delete_not_allowed',
      "Media of a forwarded or accepted case can't be deleted.",
    ),
  mediaDeleted: () =>
    new ApiError(410, 'media_deleted', 'The media has been deleted.'),
  mediaConflict: () =>
    new ApiError(
      409,
      'media_conflict',
      'The media id is already registered with different content.',
    ),
  fileTooLarge: (sizeBytes, maxBytes) =>
    new ApiError(
      413,
      'file_too_large',
      `File size ${sizeBytes} exceeds the limit of ${maxBytes} bytes.`,
    ),
  fileTypeMismatch: (mime, expectedMimes) =>
    new ApiError(
      415,
      'file_type_mismatch',
      `File type is ${mime ?? 'unknown'}, expected ${expectedMimes.join(' or ')}.`,
    ),
  offsetMismatch: (start, receivedBytes) =>
    new ApiError(
      409,
      'offset_mismatch',
      `Content-Range start ${start} exceeds receivedBytes ${receivedBytes}.`,
      {receivedBytes},
    ),
  hashMismatch: (property, value, expectedValue) =>
    new ApiError(
      422,
      'hash_mismatch',
      `${property} is ${value}, expected ${expectedValue}.`,
    ),
  rangeNotSatisfiable: sizeBytes =>
    new ApiError(
      416,
      'range_not_satisfiable',
      `Range is outside the file's ${sizeBytes} bytes.`,
    ),
};
