import {getCollection, type WorkspaceScope} from '../server';

/** A guarded write of the thread serializes all changes that concern one customer address. */
export async function loadThreadSnapshots(scope: WorkspaceScope, phone: string) {
  const [threadSnapshot, contacts] = await Promise.all([
    getCollection(scope, 'messageThreads').doc(phone).get(),
    getCollection(scope, 'contacts').where('phone', '==', phone).limit(1).get(),
  ]);
  return {threadSnapshot, contactSnapshot: contacts.docs.at(0)};
}
