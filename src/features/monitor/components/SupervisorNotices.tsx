import {useTranslation} from 'react-i18next';

import {isSpanOpen, type Call} from '@domain';
import {Banner} from '@shared/components';
import {getFirstName} from '@shared/utils';

import {MODE_ICONS} from '../services/monitorLabels';

/** Tells the agent whose voice they hear, and whether the customer hears it. Listen is silent. */
export function SupervisorNotices({call}: {call: Call}) {
  const {t} = useTranslation();
  return call.monitorLog
    .filter(isSpanOpen)
    .map(
      ({supervisorId, supervisorName, mode}) =>
        mode !== 'listen' && (
          <Banner
            key={supervisorId}
            tone="accent"
            icon={MODE_ICONS[mode]}
            title={t(`monitor.agentNotices.${mode}.title`, {name: getFirstName(supervisorName)})}
            message={t(`monitor.agentNotices.${mode}.message`)}
          />
        ),
    );
}
