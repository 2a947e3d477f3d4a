import {DEFAULT_QUEUE_SETTINGS, SECOND_MS, type EpochMs, type Queue} from '@domain';
import {Badge, ElapsedTime} from '@shared/components';
import {useNow} from '@shared/hooks';
import type {Tone} from '@shared/theme';

type WaitThresholds = Pick<Queue, 'serviceLevelSeconds' | 'maxWaitSeconds'>;

interface WaitBadgeProps {
  since: EpochMs;
  /** Undefined for a queue that has been deleted. */
  queue: WaitThresholds | undefined;
}

function getWaitTone(waitSeconds: number, queue: WaitThresholds): Tone {
  if (waitSeconds > queue.maxWaitSeconds) {
    return 'danger';
  }
  return waitSeconds > queue.serviceLevelSeconds ? 'warning' : 'success';
}

export function WaitBadge({since, queue = DEFAULT_QUEUE_SETTINGS}: WaitBadgeProps) {
  const waitSeconds = Math.floor((useNow(SECOND_MS) - since) / SECOND_MS);
  return (
    <Badge
      tone={getWaitTone(waitSeconds, queue)}
      icon="timer-outline"
      label={<ElapsedTime since={since} />}
    />
  );
}
