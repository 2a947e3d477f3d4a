import {useTranslation} from 'react-i18next';

import {useWorkspace} from '@core/workspace';
import {CountryPicker, ListGroup, Section, TimezonePicker} from '@shared/components';

import {NameSheet} from './FieldSheets';
import {SheetRow} from './SheetRow';
import {useWorkspaceField} from '../hooks/useWorkspaceField';

export function GeneralSection() {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const timezoneField = useWorkspaceField('timezone');
  const countryField = useWorkspaceField('defaultCountry');
  return (
    <Section title={t('workspace.general')} hint={t('workspace.generalHint')}>
      <ListGroup>
        <SheetRow icon="domain" title={t('workspace.name')} subtitle={name} sheet={NameSheet} />
        <TimezonePicker
          {...timezoneField}
          variant="row"
          icon="clock-outline"
          tone="accent"
          label={t('workspace.timezone')}
        />
        <CountryPicker
          {...countryField}
          variant="row"
          icon="earth"
          tone="success"
          label={t('workspace.country')}
        />
      </ListGroup>
    </Section>
  );
}
