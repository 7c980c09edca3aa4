/** An expected failure. The interface shows the translation `errors.<code>`, filled with `values`. */
export class AppError extends Error {
  constructor(code, values = {}, cause = undefined) {
    super(`${code} ${JSON.stringify(values)}`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

/** Returns `error` if it is an AppError, otherwise an AppError of `code` that has it as its cause. */
export function toAppError(error, code) {
  return error instanceof AppError ? error : new AppError(code, {}, error);
}

/** Returns a rejection handler that throws `toAppError(error, code)`. */
export function rethrowAs(code) {
  return (error) => {
    throw toAppError(error, code);
  };
}
