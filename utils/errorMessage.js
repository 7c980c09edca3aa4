import { toAppError } from './AppError';

/** Returns the user's text for `error`. An error that is not an AppError is a failed write. */
export function getErrorMessage(error, t) {
  const { code, values } = toAppError(error, 'saveFailed');
  return t(`errors.${code}`, values);
}
