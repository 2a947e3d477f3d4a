import {useCallback, useState} from 'react';

import type {TextRecord} from '@dev/carrier/CarrierControlClient';
import {formatPhone, SECOND_MS} from '@domain';

import {NumberPicker, selectE164} from './NumberPicker';
import type {OwnedNumber} from '../../consoleApi';
import {carrier} from '../clients';
import {BubbleList, type Bubble} from '../components/BubbleList';
import {Composer} from '../components/Composer';
import {usePolling} from '../hooks/usePolling';

const MAX_MESSAGE_COUNT = 50;

function getWorkspacePhone({direction, from, to}: TextRecord): string {
  return direction === 'inbound' ? to : from;
}

function buildBubble(message: TextRecord): Bubble {
  const isOutgoing = message.direction === 'inbound';
  const caption = `${isOutgoing ? 'To' : 'From'} ${formatPhone(getWorkspacePhone(message))}`;
  return {text: message.body, caption, isOutgoing};
}

export function CustomerMessages({phone, numbers}: {phone: string; numbers: OwnedNumber[]}) {
  const loadMessages = useCallback(
    () => carrier.listMessages({phone, limit: MAX_MESSAGE_COUNT}),
    [phone],
  );
  const messages = (usePolling(loadMessages, SECOND_MS) ?? []).filter(
    ({state}) => state !== 'failed',
  );
  const [selectedE164, setSelectedE164] = useState<string>();
  const to = selectE164(numbers, selectedE164 ?? messages.map(getWorkspacePhone).at(-1));

  if (!to) {
    return <p className="empty">No workspace has a number to text.</p>;
  }
  return (
    <>
      {messages.length > 0 ? (
        <BubbleList label="Texts" bubbles={messages.map(buildBubble)} />
      ) : (
        <p className="empty">Texts that you send and receive appear here.</p>
      )}
      <div className="row">
        <NumberPicker
          label="Number to text"
          numbers={numbers}
          value={to}
          onChange={setSelectedE164}
        />
      </div>
      <Composer
        label="Write a text"
        submitLabel="Send text"
        submitIcon="arrow-up"
        onSubmit={body => carrier.sendMessage({from: phone, to, body})}
      />
    </>
  );
}
