import {buildMessage, buildMessageThread} from '@dev/builders/messages';
import {TEST_TIME} from '@dev/builders/workspace';

import {DAY_MS} from '../common';
import {applyInboundMessage, findRepliedCampaignMessage} from './applyInboundMessage';

describe('applyInboundMessage', () => {
  it('marks STOP as unread only inside an existing thread', () => {
    const message = buildMessage({body: 'STOP'});

    expect(applyInboundMessage(null, {}, message).thread.isUnread).toBe(false);
    expect(applyInboundMessage(buildMessageThread(), {}, message).thread.isUnread).toBe(true);
  });

  it('keeps the latest text as the preview when an earlier one arrives late', () => {
    const thread = buildMessageThread(buildMessage({body: 'Second'}));
    const lateMessage = buildMessage({body: 'First', at: TEST_TIME - 1});

    expect(applyInboundMessage(thread, {}, lateMessage).thread.lastMessage.body).toBe('Second');
  });

  it('does not confirm START from a number that had not opted out', () => {
    expect(applyInboundMessage(null, {}, buildMessage({body: 'START'})).autoReply).toBeUndefined();
  });

  it('asks for no review of a number that has already opted out', () => {
    const message = buildMessage({body: 'I said stop texting me'});

    const {thread} = applyInboundMessage(null, {optOutSms: true}, message);

    expect(thread.possibleOptOutBody).toBeNull();
  });
});

describe('findRepliedCampaignMessage', () => {
  const campaignMessage = buildMessage({origin: 'campaign'});

  it('attributes a reply for 3 days', () => {
    const lastInstant = TEST_TIME + 3 * DAY_MS;

    expect(findRepliedCampaignMessage([campaignMessage], lastInstant)).toBe(campaignMessage);
    expect(findRepliedCampaignMessage([campaignMessage], lastInstant + 1)).toBeNull();
  });

  it('attributes nothing once a member has written', () => {
    const messages = [buildMessage({origin: 'member'}), campaignMessage];

    expect(findRepliedCampaignMessage(messages, TEST_TIME)).toBeNull();
  });

  it('passes over a campaign message that has not been sent', () => {
    const messages = [buildMessage({origin: 'campaign', state: 'held'}), campaignMessage];

    expect(findRepliedCampaignMessage(messages, TEST_TIME)).toBe(campaignMessage);
  });
});
