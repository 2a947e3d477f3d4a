import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {MINUTES_PER_DAY} from '@domain';
import {Banner} from '@shared/components';
import {formatMinuteOfDay} from '@shared/utils';

export function SendWindowBanner({title}: {title?: string}) {
  const {t} = useTranslation();
  const {startMinute, endMinute} = useWorkspaceSettings().sendWindow;
  if (endMinute - startMinute >= MINUTES_PER_DAY) {
    return null;
  }
  const times = {start: formatMinuteOfDay(startMinute), end: formatMinuteOfDay(endMinute)};
  return (
    <Banner
      tone="accent"
      icon="weather-night"
      title={title}
      message={t('campaigns.notices.sendWindow', times)}
    />
  );
}
