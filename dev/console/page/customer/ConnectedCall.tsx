import type {HeardAudio} from '@dev/carrier/CarrierControlClient';

import type {LiveCall} from '../../consoleApi';
import {findParty} from '../callSelectors';
import {carrier} from '../clients';
import {BubbleList, type Bubble} from '../components/BubbleList';
import {Button} from '../components/Button';

const KEYPAD_DIGITS = [...'1234567890*#'];

function buildBubble(call: LiveCall, {type, text, sourceLegId}: HeardAudio): Bubble {
  switch (type) {
    case 'prompt':
      return {text, caption: 'Announcement'};
    case 'music':
      return {text: '♪ ♪ ♪', caption: 'Hold music'};
    case 'digits':
      return {text, caption: 'Key tones'};
    case 'speech':
      return {text, caption: findParty(call, sourceLegId)?.name ?? 'Earlier speaker'};
  }
}

export function ConnectedCall({call}: {call: LiveCall}) {
  const {legId, heardAudio, isGathering} = call.customer.leg;
  return (
    <>
      <BubbleList
        label="What you hear"
        bubbles={heardAudio.map(audio => buildBubble(call, audio))}
      />
      <div className="row">
        <h3 className="grow" aria-live="polite">
          {call.description}
        </h3>
        <Button variant="danger" icon="phone-hangup" onClick={() => carrier.hangUp(legId)}>
          Hang up
        </Button>
      </div>
      {isGathering && (
        <div className="keypad" role="group" aria-label="Keypad">
          {KEYPAD_DIGITS.map(digit => (
            <Button key={digit} onClick={() => carrier.pressDigits(legId, digit)}>
              {digit}
            </Button>
          ))}
        </div>
      )}
    </>
  );
}
