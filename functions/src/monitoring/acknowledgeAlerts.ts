import {uniq} from 'es-toolkit';

import {loadSnapshotsById, requireData, retryOnConflict, type CommandHandler} from '../server';

/** The first acknowledgement of an alert stands. */
export const acknowledgeAlerts: CommandHandler<'acknowledgeAlerts'> = (context, {alertIds}) =>
  retryOnConflict(async () => {
    const {firestore, member, clock} = context;
    const acknowledgedBy = {userId: member.id, name: member.name, at: clock.now()};
    const batch = firestore.batch();
    for (const snapshot of await loadSnapshotsById(context, 'alerts', uniq(alertIds))) {
      if (requireData(snapshot).state === 'open') {
        const precondition = {lastUpdateTime: snapshot.updateTime};
        batch.update(snapshot.ref, {state: 'acknowledged', acknowledgedBy}, precondition);
      }
    }
    await batch.commit();
  });
