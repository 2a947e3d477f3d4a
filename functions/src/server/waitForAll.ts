/**
 * Unlike Promise.all, waits for every promise before rejecting. A function instance is throttled
 * once its handler settles, so one failure must not leave the other operations running.
 */
export async function waitForAll(promises: (Promise<unknown> | undefined)[]): Promise<void> {
  const results = await Promise.allSettled(promises);
  const errors = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length === 1) {
    throw errors[0];
  }
  if (errors.length > 1) {
    throw new AggregateError(errors, `${errors.length} operations failed, first: ${errors[0]}`);
  }
}
