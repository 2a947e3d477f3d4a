import {uniq} from 'es-toolkit';

import {CommandError} from '@domain';

import {getCollection, retryOnConflict, type CommandHandler} from '../server';

/** The first acknowledgement of an alert stands. */
export const acknowledgeAlerts: CommandHandler<'acknowledgeAlerts'> = (context, {alertIds}) =>
  retryOnConflict(async () => {
    const {firestore, member, clock} = context;
    const acknowledgedBy = {userId: member.id, name: member.name, at: clock.now()};
    const references = uniq(alertIds).map(id => getCollection(context, 'alerts').doc(id));
    const batch = firestore.batch();
    for (const snapshot of await firestore.getAll(...references)) {
      if (!snapshot.exists) {
        throw new CommandError('notFound', `Document ${snapshot.ref.path} does not exist`);
      }
      if (snapshot.get('state') === 'open') {
        const precondition = {lastUpdateTime: snapshot.updateTime};
        batch.update(snapshot.ref, {state: 'acknowledged', acknowledgedBy}, precondition);
      }
    }
    await batch.commit();
  });
