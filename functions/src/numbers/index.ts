import type {ServerFeature} from '../server';
import {
  assignNumber,
  releaseNumber,
  searchNumbers,
  setBusinessHours,
  setDefaultNumber,
} from './commandHandlers';
import {handleNumberEvents, reconcileNumbers} from './pendingPurchases';
import {purchaseNumber} from './purchaseNumber';

export {releaseAtCarrier} from './carrierOrders';
export {deleteNumber} from './numberDocuments';

export const numberFeature: ServerFeature = {
  commandHandlers: {
    searchNumbers,
    purchaseNumber,
    assignNumber,
    setDefaultNumber,
    setBusinessHours,
    releaseNumber,
  },
  handleTelephonyEvents: handleNumberEvents,
  reconcileState: reconcileNumbers,
};
