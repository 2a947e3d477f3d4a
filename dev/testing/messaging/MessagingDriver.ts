import {countBy, range} from 'es-toolkit';

import {
  MINUTE_MS,
  type Campaign,
  type CampaignContent,
  type CommandInput,
  type Contact,
  type PhoneNumber,
  type User,
} from '@domain';

import {buildCampaignContent, TEST_CAMPAIGN_LEAD_MS} from '../../builders/campaigns';
import {buildContact} from '../../builders/contacts';
import {writeDocuments} from '../../seed/writeDocuments';
import type {TestContext} from '../createTestContext';

export const LENA_PHONE = buildContact().phone;
export const TEST_CAMPAIGN_ID = 'renewal';

// prettier-ignore
const AREA_CODES = [
  201, 202, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217,
  218, 219, 224, 225, 228, 229, 231, 234, 239, 240, 248, 251, 252, 253, 254,
];

/** Returns one of 3,000 numbers that are reserved for fiction, in ascending order. */
export function getRecipientPhone(index: number): string {
  return `+1${AREA_CODES[Math.floor(index / 100)]}5550${100 + (index % 100)}`;
}

/** Acts as the admin and as the customers. The customer defaults to Lena. */
export class MessagingDriver {
  constructor(
    private readonly context: TestContext,
    private readonly admin: User,
    private readonly sender: PhoneNumber,
  ) {}

  async addRecipients(recipientCount: number, overrides: Partial<Contact> = {}): Promise<void> {
    const contacts = range(recipientCount).map(index =>
      buildContact({
        id: `recipient${index}`,
        phone: getRecipientPhone(index),
        timezone: 'Europe/London',
        ...overrides,
      }),
    );
    await writeDocuments(this.context.workspace, 'contacts', contacts);
  }

  sendMessage(overrides: Partial<CommandInput<'sendMessage'>> = {}) {
    return this.context.runCommand(this.admin, 'sendMessage', {
      messageId: 'message',
      phone: LENA_PHONE,
      numberId: this.sender.id,
      body: 'Can I call at 10:30?',
      ...overrides,
    });
  }

  /** Also advances the clock, so that consecutive messages have distinct times. */
  async receiveMessage(body: string, from = LENA_PHONE): Promise<void> {
    this.context.telephony.control.sendMessage({from, to: this.sender.e164, body});
    await this.context.advanceClock(1);
  }

  scheduleCampaign(content: Partial<CampaignContent> = {}, campaignId = TEST_CAMPAIGN_ID) {
    return this.context.runCommand(this.admin, 'scheduleCampaign', {
      campaignId,
      content: buildCampaignContent(content),
    });
  }

  /** Advances to a minute after the default start time. */
  advancePastStart(): Promise<void> {
    return this.context.advanceClock(TEST_CAMPAIGN_LEAD_MS + MINUTE_MS);
  }

  async runCampaign(content: Partial<CampaignContent> = {}): Promise<Campaign> {
    await this.scheduleCampaign(content);
    await this.advancePastStart();
    return this.getCampaign();
  }

  /** Runs reconcileState once a minute, as production does. */
  async advanceWithReconciliation(minuteCount: number): Promise<void> {
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex += 1) {
      await this.context.server.reconcileState();
      await this.context.advanceClock(MINUTE_MS);
    }
  }

  /** Awaits operation after the carrier has accepted the sendCount-th message. */
  interceptSend(sendCount: number, operation: () => Promise<unknown>): void {
    const {telephony} = this.context;
    const {sendSms} = telephony;
    let acceptedCount = 0;
    telephony.sendSms = async params => {
      await sendSms(params);
      acceptedCount += 1;
      if (acceptedCount === sendCount) {
        await operation();
      }
    };
  }

  async getCampaign(campaignId = TEST_CAMPAIGN_ID): Promise<Campaign> {
    return (await this.context.workspace.getDocument('campaigns', campaignId)) as Campaign;
  }

  getCampaignMessage(phone: string) {
    return this.context.workspace.getDocument('messages', `${TEST_CAMPAIGN_ID}_${phone}`);
  }

  getThread(phone = LENA_PHONE) {
    return this.context.workspace.getDocument('messageThreads', phone);
  }

  /** Returns the messages that the carrier has sent, oldest first. */
  listSentMessages() {
    return this.context.telephony.control.listMessages({direction: 'outbound'});
  }

  countDuplicateMessages(): number {
    const messages = this.listSentMessages();
    return messages.length - Object.keys(countBy(messages, ({to}) => to)).length;
  }
}
