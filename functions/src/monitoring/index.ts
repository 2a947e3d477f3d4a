import type {ServerFeature} from '../server';
import {acknowledgeAlerts} from './acknowledgeAlerts';
import {handleSegmentEvents} from './handleSegmentEvents';
import {deleteKeywordRule, saveKeywordRule} from './keywordRules';

export const monitoringFeature: ServerFeature = {
  commandHandlers: {acknowledgeAlerts, deleteKeywordRule, saveKeywordRule},
  handleTelephonyEvents: handleSegmentEvents,
};
