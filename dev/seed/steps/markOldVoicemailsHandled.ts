import {DAY_MS, HOUR_MS} from '@domain';

import type {SeedContext} from '../SeedContext';
import {writeDocuments} from '../writeDocuments';

export async function markOldVoicemailsHandled(context: SeedContext): Promise<void> {
  const {fixture, now, random, users} = context;
  const voicemails = await fixture.listDocuments('voicemails');
  const handledVoicemails = voicemails
    .filter(({receivedAt}) => receivedAt < now - 2 * DAY_MS)
    .map(voicemail => {
      const {id: userId, name} = random.sampleItem(
        users.filter(
          ({id, role}) => role === 'supervisor' || voicemail.participantIds.includes(id),
        ),
      );
      const handledBy = {userId, name, at: voicemail.receivedAt + HOUR_MS};
      return {...voicemail, isHandled: true, handledBy};
    });
  await writeDocuments(context, 'voicemails', handledVoicemails);
}
