import {useState} from 'react';

import {formatPhone} from '@domain';

import {ConnectedCall} from './ConnectedCall';
import {NumberPicker, selectE164} from './NumberPicker';
import type {LiveCall, OwnedNumber} from '../../consoleApi';
import {isRingingCustomer} from '../callSelectors';
import {carrier} from '../clients';
import {Button} from '../components/Button';
import {DialOutcomeButtons} from '../components/DialOutcomeButtons';

interface CustomerCallProps {
  /** Null withholds the number. */
  phone: string | null;
  numbers: OwnedNumber[];
  call: LiveCall | undefined;
}

export function CustomerCall({phone, numbers, call}: CustomerCallProps) {
  const [selectedE164, setSelectedE164] = useState<string>();
  const to = selectE164(numbers, selectedE164);

  if (call && isRingingCustomer(call)) {
    const {legId, from} = call.customer.leg;
    return (
      <>
        <h3>{formatPhone(from ?? '')} is calling you</h3>
        <DialOutcomeButtons legId={legId} />
      </>
    );
  }
  if (call) {
    return <ConnectedCall call={call} />;
  }
  if (!to) {
    return <p className="empty">No workspace has a number to call.</p>;
  }
  return (
    <div className="row compact">
      <NumberPicker
        label="Number to call"
        numbers={numbers}
        value={to}
        onChange={setSelectedE164}
      />
      <Button variant="success" icon="phone" onClick={() => carrier.placeCall({from: phone, to})}>
        Call
      </Button>
    </div>
  );
}
