import {
  parseLeadFeature,
  type CountryCode,
  type Disposition,
  type LeadFeature,
  type SalePrediction,
} from '@domain';
import {getDispositionLabel} from '@features/history';
import {i18n} from '@shared/i18n';
import {getCountryName} from '@shared/utils';

function formatLeadGroup(feature: LeadFeature | null, dispositions: Disposition[]): string {
  if (feature === null) {
    return i18n.t('dialer.prediction.leads.all');
  }
  const {kind, value} = parseLeadFeature(feature);
  const key = `dialer.prediction.leads.${kind}` as const;
  if (kind === 'country') {
    return i18n.t(key, {value: getCountryName(value as CountryCode)});
  }
  return i18n.t(key, {
    value: kind === 'lastDisposition' ? getDispositionLabel(dispositions, value) : value,
  });
}

function getPredictionKey(prediction: SalePrediction | null) {
  if (!prediction) {
    return 'learning';
  }
  const {reason} = prediction;
  return reason
    ? (`${reason.source}${reason.isPositive ? 'Positive' : 'Negative'}` as const)
    : 'typical';
}

/** Words the prediction's main reason. A null prediction means that the model is still learning. */
export function describePrediction(prediction: SalePrediction | null, dispositions: Disposition[]) {
  const key = getPredictionKey(prediction);
  const leads = formatLeadGroup(prediction?.reason?.feature ?? null, dispositions);
  return {
    icon: 'creation-outline',
    tone: prediction?.reason?.isPositive ? 'primary' : 'neutral',
    title: i18n.t(`dialer.prediction.${key}.title`),
    message: i18n.t(`dialer.prediction.${key}.message`, {leads}),
  } as const;
}
