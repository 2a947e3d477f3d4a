import {carrier} from '../clients';
import {Button} from './Button';

/** The customer's responses to a ringing outbound call. */
export function DialOutcomeButtons({legId}: {legId: string}) {
  return (
    <div className="button-row">
      <Button variant="success" icon="phone" onClick={() => carrier.resolveDial(legId, 'answer')}>
        Answer
      </Button>
      <Button
        variant="danger"
        icon="phone-hangup"
        onClick={() => carrier.resolveDial(legId, 'busy')}>
        Decline
      </Button>
      <Button onClick={() => carrier.resolveDial(legId, 'machine')}>Voicemail</Button>
    </div>
  );
}
