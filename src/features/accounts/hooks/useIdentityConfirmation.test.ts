import {applyChange, renderAppHook} from '@dev/testing/app';
import {MINUTE_MS} from '@domain';

import {useIdentityConfirmation} from './useIdentityConfirmation';

async function requestAction(signInAgeMs: number) {
  const {result, backend} = await renderAppHook(useIdentityConfirmation);
  const action = jest.fn();
  backend.auth.signInTime = Date.now() - signInAgeMs;
  await applyChange(() => result.current.runAfterConfirmation(action));
  return {action, getSheetProps: () => result.current.sheetProps};
}

it('runs the action at once after a recent sign-in', async () => {
  const {action} = await requestAction(MINUTE_MS);

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action after a confirmation if the sign-in is older', async () => {
  const {action, getSheetProps} = await requestAction(4 * MINUTE_MS);
  expect(action).not.toHaveBeenCalled();

  await applyChange(getSheetProps().onConfirmed);
  await applyChange(getSheetProps().onClosed);

  expect(action).toHaveBeenCalledTimes(1);
});

it('drops the action when the confirmation is cancelled', async () => {
  const {action, getSheetProps} = await requestAction(4 * MINUTE_MS);

  await applyChange(getSheetProps().onCancel);
  await applyChange(getSheetProps().onClosed);

  expect(action).not.toHaveBeenCalled();
});

it('does not run the action when a call covers the open sheet', async () => {
  const {action, getSheetProps} = await requestAction(4 * MINUTE_MS);

  await applyChange(getSheetProps().onClosed);

  expect(action).not.toHaveBeenCalled();
});
