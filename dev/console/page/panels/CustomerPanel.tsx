import {useState} from 'react';

import {FEATURED_CONTACTS} from '@dev/seed/northwind/contacts';
import {formatPhone, normalizePhone, SECOND_MS} from '@domain';

import type {LiveCall} from '../../consoleApi';
import {callConsoleApi} from '../clients';
import {IconButton} from '../components/Button';
import {Panel} from '../components/Panel';
import {SegmentedControl} from '../components/SegmentedControl';
import {CustomerCall} from '../customer/CustomerCall';
import {CustomerMessages} from '../customer/CustomerMessages';
import {CustomerPicker} from '../customer/CustomerPicker';
import {useLegAudio} from '../hooks/useLegAudio';
import {usePolling} from '../hooks/usePolling';

type Channel = 'voice' | 'sms';

const CHANNEL_OPTIONS: {value: Channel; label: string}[] = [
  {value: 'voice', label: 'Calls'},
  {value: 'sms', label: 'Texts'},
];

const loadOwnedNumbers = () => callConsoleApi('listOwnedNumbers');

export function CustomerPanel({calls}: {calls: LiveCall[]}) {
  const [phoneText, setPhoneText] = useState(formatPhone(FEATURED_CONTACTS[0]?.phone ?? ''));
  const [channel, setChannel] = useState<Channel>('voice');
  const [isSoundOn, setIsSoundOn] = useState(false);
  const ownedNumbers = usePolling(loadOwnedNumbers, 3 * SECOND_MS);

  const phone = normalizePhone(phoneText);
  const isInvalid = phoneText !== '' && phone === null;
  const call = isInvalid ? undefined : calls.findLast(({customerPhone}) => customerPhone === phone);
  const leg = call?.customer.leg;
  useLegAudio(isSoundOn && leg?.state === 'answered' ? leg.legId : null);

  function renderChannel() {
    if (isInvalid) {
      return <p className="empty">Enter a full number with its country code.</p>;
    }
    if (!ownedNumbers) {
      return <p className="empty">Loading numbers…</p>;
    }
    const numbers = ownedNumbers.filter(({capabilities}) => capabilities[channel]);
    if (channel === 'voice') {
      return <CustomerCall phone={phone} numbers={numbers} call={call} />;
    }
    if (phone === null) {
      return <p className="empty">A withheld number can’t send texts.</p>;
    }
    return <CustomerMessages key={phone} phone={phone} numbers={numbers} />;
  }

  const accessory = (
    <div className="row compact">
      <IconButton
        role="switch"
        aria-checked={isSoundOn}
        label="Play what the customer hears"
        icon={isSoundOn ? 'volume-high' : 'volume-off'}
        variant={isSoundOn ? 'primary' : 'plain'}
        onClick={() => setIsSoundOn(!isSoundOn)}
      />
      <SegmentedControl
        label="Channel"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={setChannel}
      />
    </div>
  );
  return (
    <Panel title="Customer" icon="account-outline" accessory={accessory}>
      <CustomerPicker phoneText={phoneText} isInvalid={isInvalid} onChange={setPhoneText} />
      {renderChannel()}
    </Panel>
  );
}
