import {clamp, minBy, uniqBy} from 'es-toolkit';

import {SECOND_MS, type EpochMs} from '../common';
import type {CampaignPeriod} from './campaignContent';
import {CAMPAIGN_RATE_SHARE, MAX_CAMPAIGN_BATCH_SIZE} from './campaigns.config';
import {getNextWindowTime, isWithinDailyWindow} from '../compliance/dailyWindow';
import type {DailyWindow} from '../workspace/workspace';

/** Returns one second's worth of campaign messages for a number, and at least one. */
export function getCampaignBatchSize(messagesPerSecond: number): number {
  return clamp(Math.floor(messagesPerSecond * CAMPAIGN_RATE_SHARE), 1, MAX_CAMPAIGN_BATCH_SIZE);
}

export function getCampaignSendDurationMs(messageCount: number, messagesPerSecond: number): number {
  return Math.ceil((messageCount * SECOND_MS) / (messagesPerSecond * CAMPAIGN_RATE_SHARE));
}

export interface DeliveryEstimate {
  /** When the last message is sent or expires. */
  finishAt: EpochMs;
  /** The recipients who are outside the send window at the start. */
  heldCount: number;
  /** The recipients whose message expires unsent. */
  expiredCount: number;
}

interface DeliveryEstimateInput extends CampaignPeriod {
  /** The time zones of each sampled recipient. Must not be empty. */
  sampleTimezones: string[][];
  recipientCount: number;
  messagesPerSecond: number;
  sendWindow: DailyWindow;
}

/** Simulates the sender on a sample, each member of which stands for an equal share of recipients. */
export function estimateDelivery(input: DeliveryEstimateInput): DeliveryEstimate {
  const {sampleTimezones, sendWindow, scheduledAt, expiresAt} = input;
  const sampleWeight = input.recipientCount / sampleTimezones.length;
  const heldSample = sampleTimezones.filter(
    timezones => !isWithinDailyWindow(sendWindow, timezones, scheduledAt),
  );
  const unsentSample = [...sampleTimezones];

  function findNextSend(from: EpochMs) {
    const sends = uniqBy(unsentSample, timezones => timezones.join()).map(timezones => ({
      timezones,
      sendAt: getNextWindowTime(sendWindow, timezones, from) ?? Infinity,
    }));
    return minBy(sends, ({sendAt}) => sendAt);
  }

  let finishAt = scheduledAt;
  let nextSend = findNextSend(finishAt);
  while (nextSend && nextSend.sendAt < expiresAt) {
    unsentSample.splice(unsentSample.indexOf(nextSend.timezones), 1);
    finishAt = nextSend.sendAt + getCampaignSendDurationMs(sampleWeight, input.messagesPerSecond);
    nextSend = findNextSend(finishAt);
  }

  return {
    finishAt: unsentSample.length > 0 ? expiresAt : Math.min(finishAt, expiresAt),
    heldCount: Math.round(heldSample.length * sampleWeight),
    expiredCount: Math.round(unsentSample.length * sampleWeight),
  };
}
