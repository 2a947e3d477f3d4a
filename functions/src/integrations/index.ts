import {waitForAll, type ServerFeature} from '../server';
import {logCrmCalls, scheduleDueCallLogs} from './callLogging';
import {connectIntegration} from './connectIntegration';
import {scheduleDueContactSyncs, syncCrmContacts} from './contactSync';
import {crmCallObserver} from './crmCallObserver';
import {deleteExpiredLookups, lookUpCrmRecords} from './crmLookups';
import {
  expireIntegrationSignIn,
  finishIntegrationSignIn,
  startIntegrationSignIn,
} from './integrationSignIn';
import {
  disconnectIntegration,
  syncIntegration,
  testIntegration,
  updateIntegration,
} from './manageIntegration';

export const integrationFeature: ServerFeature = {
  commandHandlers: {
    connectIntegration,
    startIntegrationSignIn,
    finishIntegrationSignIn,
    testIntegration,
    updateIntegration,
    syncIntegration,
    disconnectIntegration,
    lookUpCrmRecords: (context, {phone}) => lookUpCrmRecords(context, phone),
  },
  timerHandlers: {lookUpCrmRecords, syncCrmContacts, logCrmCalls, expireIntegrationSignIn},
  reconcileState: context =>
    waitForAll([
      scheduleDueContactSyncs(context),
      scheduleDueCallLogs(context),
      deleteExpiredLookups(context),
    ]),
  callObserver: crmCallObserver,
};
