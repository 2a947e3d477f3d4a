import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import type {Call} from '@domain';
import {Banner} from '@shared/components';
import {formatPercent} from '@shared/utils';

import {describePrediction} from '../services/describePrediction';

/** The prediction is for the first agent, so a transferred call shows none. */
export function CallPredictionBanner({call}: {call: Call}) {
  const {t} = useTranslation();
  const {dispositions} = useWorkspaceSettings();
  const {data: lead} = useDocument('dialerLeads', call.dialer?.leadId);
  const prediction = lead?.prediction ?? null;
  const awaitsPrediction = call.saleProbability !== null && prediction === null;
  if (!lead || awaitsPrediction || call.visits.length > 1) {
    return null;
  }
  const description = describePrediction(prediction, dispositions);
  const title = prediction
    ? t('dialer.prediction.chance', {percent: formatPercent(prediction.probability)})
    : description.title;
  return <Banner {...description} title={title} />;
}
