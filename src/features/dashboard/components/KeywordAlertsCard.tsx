import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useOpenAlerts} from '@features/alerts';
import {CountBadge, ListGroup, ListRow} from '@shared/components';

export function KeywordAlertsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useOpenAlerts().data?.length;
  return (
    <ListGroup>
      <ListRow
        icon="alert-outline"
        tone={count ? 'danger' : 'neutral'}
        title={t('dashboard.alerts.title')}
        subtitle={count !== undefined && t('dashboard.alerts.summary', {count})}
        trailing={count ? <CountBadge count={count} /> : null}
        hasChevron
        onPress={() => navigation.navigate('Alerts')}
      />
    </ListGroup>
  );
}
