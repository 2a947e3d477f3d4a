import {capitalize} from 'es-toolkit';
import {useState} from 'react';

import type {CallParty, LiveCall} from '../../consoleApi';
import {findParty, listParties} from '../callSelectors';
import {carrier} from '../clients';
import {Composer} from './Composer';
import {SegmentedControl} from './SegmentedControl';

function describeAudibleSources(call: LiveCall, {leg}: CallParty): string {
  const names = leg.audibleLegIds.flatMap(legId => findParty(call, legId)?.name ?? []);
  if (leg.promptText !== null) {
    names.push('an announcement');
  } else if (leg.isHeld) {
    names.push('hold music');
  }
  return new Intl.ListFormat('en').format(names) || 'nothing';
}

/** Shows who hears whom, and speaks a typed line from any party's leg. */
export function CallAudio({call}: {call: LiveCall}) {
  const [speakerLegId, setSpeakerLegId] = useState<string | null>(null);
  const parties = listParties(call);
  const speaker = findParty(call, speakerLegId) ?? call.customer;

  return (
    <>
      <ul className="parties" aria-label="Who hears whom">
        {parties.map(party => {
          const lastLine = party.leg.heardAudio.findLast(({type}) => type === 'speech');
          return (
            <li key={party.leg.legId}>
              <b>{party.name}</b> hears {describeAudibleSources(call, party)}
              {lastLine && <span className="caption">Last heard: “{lastLine.text}”</span>}
            </li>
          );
        })}
      </ul>
      {parties.length > 1 && (
        <SegmentedControl
          label="Speaker"
          options={parties.map(({leg, role}) => ({value: leg.legId, label: capitalize(role)}))}
          value={speaker.leg.legId}
          onChange={setSpeakerLegId}
        />
      )}
      <Composer
        label={`Say something as ${speaker.name}`}
        submitLabel="Speak"
        submitIcon="account-voice"
        onSubmit={text => carrier.speakLine(speaker.leg.legId, text)}
      />
    </>
  );
}
