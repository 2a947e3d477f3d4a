import {useTranslation} from 'react-i18next';

import {Screen} from '@shared/components';

export function InsightsTab() {
  const {t} = useTranslation();
  return <Screen title={t('shell.tabs.Insights')} />;
}
