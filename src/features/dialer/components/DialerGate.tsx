import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {PaidFeatureGate} from '@core/paidFeatures';

export function DialerGate({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <PaidFeatureGate
      feature="dialer"
      title={t('dialer.lockedTitle')}
      message={t('dialer.lockedMessage')}>
      {children}
    </PaidFeatureGate>
  );
}
