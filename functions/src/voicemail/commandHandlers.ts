import type {Voicemail} from '@domain';

import {assertParticipantOrSupervisor, issueRecordingUrl} from '../calls';
import {getCollection, loadDocument, type CommandHandler, type MemberContext} from '../server';

async function loadOwnVoicemail(context: MemberContext, voicemailId: string): Promise<Voicemail> {
  const voicemail = await loadDocument(getCollection(context, 'voicemails').doc(voicemailId));
  assertParticipantOrSupervisor(context.member, voicemail);
  return voicemail;
}

export const getVoicemailUrl: CommandHandler<'getVoicemailUrl'> = async (
  context,
  {voicemailId},
) => {
  const {recording} = await loadOwnVoicemail(context, voicemailId);
  return issueRecordingUrl(context, recording);
};

export const setVoicemailHandled: CommandHandler<'setVoicemailHandled'> = async (
  context,
  {voicemailId, isHandled},
) => {
  const {member, clock} = context;
  await loadOwnVoicemail(context, voicemailId);
  const handledBy = isHandled ? {userId: member.id, name: member.name, at: clock.now()} : null;
  await getCollection(context, 'voicemails').doc(voicemailId).update({isHandled, handledBy});
};
