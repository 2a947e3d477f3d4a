import {useTranslation} from 'react-i18next';

import {useWorkspaceSettings} from '@core/workspace';
import {ListGroup, Section} from '@shared/components';
import {formatList, formatMinuteOfDay, getCountryName} from '@shared/utils';

import {BlockedCountriesSheet, HelpTextSheet} from './FieldSheets';
import {SendWindowSheet} from './SendWindowSheet';
import {SheetRow} from './SheetRow';
import {coversWholeDay} from '../services/sendWindowForm';

export function OutboundSection() {
  const {t} = useTranslation();
  const {blockedCountries, sendWindow, helpText} = useWorkspaceSettings();
  const sendWindowSummary = coversWholeDay(sendWindow)
    ? t('workspace.sendWindow.off')
    : t('workspace.sendWindow.summary', {
        start: formatMinuteOfDay(sendWindow.startMinute),
        end: formatMinuteOfDay(sendWindow.endMinute),
      });
  return (
    <Section title={t('workspace.outbound')}>
      <ListGroup>
        <SheetRow
          icon="earth-off"
          tone="danger"
          title={t('workspace.blockedCountries.title')}
          subtitle={formatList(blockedCountries.map(getCountryName)) || t('common.none')}
          sheet={BlockedCountriesSheet}
        />
        <SheetRow
          icon="weather-night"
          tone="accent"
          title={t('workspace.sendWindow.title')}
          subtitle={sendWindowSummary}
          sheet={SendWindowSheet}
        />
        <SheetRow
          icon="message-question-outline"
          title={t('workspace.helpText.title')}
          subtitle={helpText}
          sheet={HelpTextSheet}
        />
      </ListGroup>
    </Section>
  );
}
