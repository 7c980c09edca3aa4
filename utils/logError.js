/** Logs a failure that needs no user action, such as cleanup that runs again at the next launch. */
export function logError(error) {
  console.warn(error);
}
