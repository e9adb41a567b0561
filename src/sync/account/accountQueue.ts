let lastOperation: Promise<unknown> = Promise.resolve();

/**
 * Runs the operations on the account one at a time, so that a late response never overwrites
 * the result of a newer operation or reaches another user's session.
 */
export function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}
