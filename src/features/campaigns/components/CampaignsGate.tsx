import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {PaidFeatureGate} from '@core/paidFeatures';

export function CampaignsGate({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <PaidFeatureGate
      feature="campaigns"
      title={t('campaigns.locked.title')}
      message={t('campaigns.locked.message')}>
      {children}
    </PaidFeatureGate>
  );
}
