import {jest} from '@jest/globals';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import {TEST_TIME} from '@dev/builders/workspace';

import {createAppFixture, type AppFixture, type AppFixtureOptions} from './createAppFixture';

/** Each round lets one level of dependent listeners subscribe and deliver its first snapshot. */
const EFFECT_ROUND_COUNT = 8;

/** Runs change, such as a server write or a device event, and waits for the app to react. */
export async function applyChange(change: () => unknown): Promise<void> {
  await act(async () => change());
  for (let roundIndex = 0; roundIndex < EFFECT_ROUND_COUNT; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export function advanceTime(durationMs: number): Promise<void> {
  return applyChange(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders on fake timers that start at TEST_TIME, and waits for the first data. */
export async function renderWithFixture(
  createElement: (fixture: AppFixture) => ReactElement,
  options: AppFixtureOptions,
) {
  jest.useFakeTimers({now: TEST_TIME, doNotFake: ['nextTick', 'queueMicrotask']});
  const fixture = await createAppFixture(options);

  async function startApp() {
    render(createElement(fixture));
    await advanceTime(0);
  }

  /** Simulates a cold start: only the backend and the device's storage survive. */
  async function restartApp() {
    await applyChange(screen.unmount);
    await startApp();
  }

  function setOnline(isOnline: boolean) {
    return applyChange(() => fixture.services.connectivity.isOnline.setValue(isOnline));
  }

  await startApp();
  return {...fixture, user: userEvent.setup(), restartApp, setOnline};
}
