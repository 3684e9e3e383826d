/** An expected failure. The UI shows the translation of `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message, {details = {}, cause} = {}) {
    super(message, {cause});
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** Runs `operation`, and rethrows an unclassified failure as an AppError with `code`. */
export const runWithErrorCode = async (code, operation) => {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError(code, error.message, {cause: error});
  }
};
