import {useState} from 'react';

import {GENERATED_CONTACT_PHONES} from '@dev/seed/northwind/contacts';

import type {LiveCall} from '../../consoleApi';
import {isRingingCustomer} from '../callSelectors';
import {carrier} from '../clients';
import {IconButton} from '../components/Button';
import {CallAudio} from '../components/CallAudio';
import {DialOutcomeButtons} from '../components/DialOutcomeButtons';
import {Panel} from '../components/Panel';

/** Prefers the latest call that simulated traffic cannot have placed. */
function selectDefaultCall(calls: LiveCall[]): LiveCall | undefined {
  return (
    calls.findLast(({customerPhone}) => !GENERATED_CONTACT_PHONES.includes(customerPhone ?? '')) ??
    calls[0]
  );
}

export function LiveCallsPanel({calls}: {calls: LiveCall[]}) {
  const [selectedCallId, setSelectedCallId] = useState<string | null>(null);
  const call = calls.find(({id}) => id === selectedCallId) ?? selectDefaultCall(calls);

  if (!call) {
    const caption = 'See who hears whom, and speak as anyone.';
    return <Panel title="Live calls" icon="ear-hearing" caption={caption} />;
  }
  const {legId, recordingState} = call.customer.leg;
  const recordingBadge = recordingState === 'recording' && <span className="badge">Recording</span>;
  return (
    <Panel
      title="Live calls"
      icon="ear-hearing"
      caption={`${calls.length} in progress`}
      accessory={recordingBadge}>
      <div className="row compact">
        <select
          className="grow"
          aria-label="Live call"
          value={call.id}
          onChange={event => setSelectedCallId(event.target.value)}>
          {calls.map(({id, customer, description}) => (
            <option key={id} value={id}>
              {customer.name} · {description}
            </option>
          ))}
        </select>
        <IconButton
          icon="phone-hangup-outline"
          label={`Hang up as ${call.customer.name}`}
          onClick={() => carrier.hangUp(legId)}
        />
      </div>
      {isRingingCustomer(call) ? <DialOutcomeButtons legId={legId} /> : <CallAudio call={call} />}
    </Panel>
  );
}
