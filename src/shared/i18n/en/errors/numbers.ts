import type {NumberErrorCode} from '@domain';

export const numberErrors: Record<NumberErrorCode, string> = {
  numberUnavailable: 'That number is no longer available. Pick another one.',
  numberPriceChanged: 'The price of that number has changed, so we didn’t keep it. Search again.',
  numberLimitReached:
    'You’ve reached your plan’s limit on numbers ({{limit}}). Release one or change your plan.',
  numberCannotCall: 'Only an active number that can make calls can be your caller ID.',
  numberSendsCampaign: 'This number still has campaign texts to send: {{usages}}.',
  targetInUse: 'Still used by {{usages}}. Send those callers somewhere else first.',
  targetMissing: 'That queue, menu or person is no longer here. Choose another.',
  targetUnpublished: 'Publish that menu before sending callers to it.',
};
