import type {Queue, StaffingEstimate} from '@domain';
import {i18n} from '@shared/i18n';
import {formatPercent} from '@shared/utils';

import {formatHour} from './formatHour';

/** "Add 2 agents, 11:00–12:00" and "Could lift Support from 61% to 88%" */
export function formatAdvice(estimate: StaffingEstimate & {queue: Queue}) {
  return {
    title: i18n.t('insights.staffing.advice', {
      count: estimate.additionalAgentCount,
      start: formatHour(estimate.hour),
      end: formatHour(estimate.hour + 1),
    }),
    message: i18n.t('insights.staffing.effect', {
      queueName: estimate.queue.name,
      measured: formatPercent(estimate.measuredServiceLevel),
      estimated: formatPercent(estimate.estimatedServiceLevel),
    }),
  };
}
