import {useTranslation} from 'react-i18next';

import {PaidFeatureGate} from '@core/paidFeatures';
import {Card, EmptyView} from '@shared/components';

/** Shows title and message, unless the plan is the reason that there is no score. */
export function NoScoreCard(props: {title: string; message: string}) {
  const {t} = useTranslation();
  return (
    <Card>
      <PaidFeatureGate
        feature="speechAnalytics"
        title={t('callDetail.quality.locked.title')}
        message={t('callDetail.quality.locked.message')}
        isCompact>
        <EmptyView {...props} illustration="chart" isCompact />
      </PaidFeatureGate>
    </Card>
  );
}
