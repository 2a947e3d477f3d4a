/**
 * A long computation that yields its progress (0 to 1) after each short step, so that the app can
 * return to the event loop between steps.
 */
export type Steps<Result> = Generator<number, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
