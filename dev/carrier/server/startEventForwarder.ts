import type {TelephonyEvent} from '@domain';

import type {Network} from '../simulation/Network';

/** Runs the network's deadlines in real time and passes its events to onEvents. */
export function startEventForwarder(
  network: Network,
  onEvents: (events: TelephonyEvent[]) => void,
) {
  let immediate: ReturnType<typeof setImmediate> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearImmediate(immediate);
    clearTimeout(deadlineTimer);
    immediate = undefined;
  }

  function flushEvents(): void {
    onEvents(network.takePendingEvents());
    clearTimers();
    const deadline = network.scheduler.getNextDeadline();
    if (deadline !== null) {
      deadlineTimer = setTimeout(flushEvents, deadline - network.scheduler.getTime());
    }
  }

  /** setImmediate lets a command's response precede the events that it caused. */
  function scheduleFlush(): void {
    immediate ??= setImmediate(flushEvents);
  }

  network.changes.on('change', scheduleFlush);
  return {
    flushEvents,
    stop() {
      network.changes.off('change', scheduleFlush);
      clearTimers();
    },
  };
}
