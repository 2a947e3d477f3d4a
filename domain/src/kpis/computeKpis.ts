import type {KpiCounters} from './kpiCounters';

/** Rates are from 0 to 1. A value is null if no call contributes to it. */
export interface Kpis {
  answerRate: number | null;
  abandonmentRate: number | null;
  serviceLevel: number | null;
  averageAnswerSeconds: number | null;
  averageHandleSeconds: number | null;
  averageInboundHandleSeconds: number | null;
  averageOutboundHandleSeconds: number | null;
  conversionCount: number | null;
  conversionRate: number | null;
}

function computeRatio(numerator: number, denominator: number): number | null {
  return denominator > 0 ? numerator / denominator : null;
}

/** Returns the number of finished conversations in both directions. */
export function getHandledCount(counters: KpiCounters): number {
  return counters.inboundHandledCount + counters.outboundHandledCount;
}

export function computeKpis(counters: KpiCounters): Kpis {
  const {offeredCount, inboundHandleSeconds, outboundHandleSeconds, conversionCount} = counters;
  const handledCount = getHandledCount(counters);
  return {
    answerRate: computeRatio(counters.answeredCount, offeredCount),
    abandonmentRate: computeRatio(counters.abandonedCount, offeredCount),
    serviceLevel: computeRatio(counters.withinServiceLevelCount, offeredCount),
    averageAnswerSeconds: computeRatio(counters.answerWaitSeconds, counters.answeredCount),
    averageHandleSeconds: computeRatio(inboundHandleSeconds + outboundHandleSeconds, handledCount),
    averageInboundHandleSeconds: computeRatio(inboundHandleSeconds, counters.inboundHandledCount),
    averageOutboundHandleSeconds: computeRatio(
      outboundHandleSeconds,
      counters.outboundHandledCount,
    ),
    conversionCount: handledCount > 0 ? conversionCount : null,
    conversionRate: computeRatio(conversionCount, handledCount),
  };
}
