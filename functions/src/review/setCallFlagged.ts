import {getCollection, loadDocument, type CommandHandler} from '../server';

export const setCallFlagged: CommandHandler<'setCallFlagged'> = async (
  context,
  {callId, isFlagged},
) => {
  const callRef = getCollection(context, 'calls').doc(callId);
  await loadDocument(callRef);
  await callRef.update({flagged: isFlagged});
};
